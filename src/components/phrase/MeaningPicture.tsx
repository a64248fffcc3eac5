import { View } from 'react-native';

import type { Meaning } from '../../domain/content';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { ActionPicture } from '../illustrations/ActionPicture';
import { SignalPicture } from '../illustrations/SignalPicture';
import { SpotPicture } from '../illustrations/SpotPicture';

type Props = {
  meaning: Meaning;
  /** The parent's width when omitted. */
  width?: number;
  borderRadius?: number;
};

/** The 4:3 picture of a meaning, or the speaking examiner for a meaning that has none. */
export function MeaningPicture({ meaning, width, borderRadius = radius.sm }: Props) {
  const styles = useStyles();
  const { illustrationId, kind } = meaning;
  const Picture = kind === 'signal' ? SignalPicture : ActionPicture;
  return (
    <View style={[styles.frame, { width: width ?? '100%', borderRadius }]}>
      {illustrationId === null ? (
        <SpotPicture name="opening_statement" width="100%" />
      ) : (
        <Picture illustrationId={illustrationId} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: theme.primary.tint },
}));
