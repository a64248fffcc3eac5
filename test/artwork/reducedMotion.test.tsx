import { render, screen } from '@testing-library/react-native';
import { useReducedMotion, withRepeat } from 'react-native-reanimated';

import { Confetti } from '../../src/components/illustrations/Confetti';
import { DriveScenery } from '../../src/components/illustrations/DriveScenery';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
  withRepeat: jest.fn(() => 0),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('Confetti', () => {
  it('draws an overlay that lets touches through', () => {
    jest.mocked(useReducedMotion).mockReturnValue(false);
    render(<Confetti />);

    expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toHaveStyle({
      pointerEvents: 'none',
    });
  });

  it('draws nothing under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    render(<Confetti />);

    expect(screen.toJSON()).toBeNull();
  });
});

describe('DriveScenery', () => {
  it.each([
    { isMoving: true, isReducedMotion: false, expectedLoopCount: 1 },
    { isMoving: true, isReducedMotion: true, expectedLoopCount: 0 },
    { isMoving: false, isReducedMotion: false, expectedLoopCount: 0 },
  ])(
    'starts $expectedLoopCount loops when isMoving is $isMoving and reduced motion is $isReducedMotion',
    ({ isMoving, isReducedMotion, expectedLoopCount }) => {
      jest.mocked(useReducedMotion).mockReturnValue(isReducedMotion);
      render(<DriveScenery setting="street" isMoving={isMoving} />);

      expect(withRepeat).toHaveBeenCalledTimes(expectedLoopCount);
    },
  );
});
