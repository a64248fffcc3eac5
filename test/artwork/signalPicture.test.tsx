import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import signals from '../../content/phrases/signals.json';
import {
  SIGNAL_ILLUSTRATION_IDS,
  SignalPicture,
} from '../../src/components/illustrations/SignalPicture';

const contentIllustrationIds = signals.map((signal) => signal.illustrationId);

describe('SignalPicture', () => {
  it('has exactly the pictures that the signal meanings name', () => {
    expect([...SIGNAL_ILLUSTRATION_IDS].sort()).toEqual([...contentIllustrationIds].sort());
  });

  it.each(contentIllustrationIds)('draws a hand for %s', (illustrationId) => {
    render(<SignalPicture illustrationId={illustrationId} />);

    expect(screen.UNSAFE_queryAllByType(Image).length).toBeGreaterThan(0);
  });

  it('draws an empty frame for an unknown id', () => {
    render(<SignalPicture illustrationId="signal_unknown" />);

    expect(screen.toJSON()).toMatchObject({ children: null });
  });
});
