import { cabinScenes } from './families/cabin';
import { crossroadsScenes } from './families/crossroads';
import { dashboardScenes } from './families/dashboard';
import { drivingControlScenes } from './families/drivingControls';
import { entranceScenes } from './families/entrances';
import { guideSignScenes } from './families/guideSigns';
import { hazardScenes } from './families/hazards';
import { highwayScenes } from './families/highway';
import { hillScenes } from './families/hills';
import { junctionScenes } from './families/junctions';
import { laneScenes } from './families/lanes';
import { manoeuvreScenes } from './families/manoeuvres';
import { parkingLotScenes } from './families/parkingLot';
import { roadsideScenes } from './families/roadside';
import { speedScenes } from './families/speed';
import type { Scenes } from './scene';

export const SCENES: Scenes = {
  ...cabinScenes,
  ...crossroadsScenes,
  ...dashboardScenes,
  ...drivingControlScenes,
  ...entranceScenes,
  ...guideSignScenes,
  ...hazardScenes,
  ...highwayScenes,
  ...hillScenes,
  ...junctionScenes,
  ...laneScenes,
  ...manoeuvreScenes,
  ...parkingLotScenes,
  ...roadsideScenes,
  ...speedScenes,
};

export const ILLUSTRATION_IDS: string[] = Object.keys(SCENES);
