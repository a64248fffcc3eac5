import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { NoAudioView } from '../../components/session/NoAudioView';
import { SessionResult } from '../../components/session/SessionResult';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { ThemeContext } from '../../theme/ThemeContext';
import { darkTheme } from '../../theme/tokens';
import { DriveView } from './DriveView';
import { useDrive } from './useDrive';

export function DriveScreen({ route }: StaticScreenProps<{ isPicturesOnly: boolean }>) {
  const drive = useDrive(route.params.isPicturesOnly);
  const { question } = drive.session;
  useKeepAwake(question !== undefined && !drive.isAborted);

  if (drive.isAborted) return <NoAudioView />;
  if (!question) return <SessionResult session={drive.session} />;
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <DriveView drive={drive} question={question} />
    </ThemeContext>
  );
}
