/** Metro asset ids of the Fluent Emoji hands (MIT). */
export const HAND_IMAGES = {
  pointingLeft: require('fluentui-emoji/icons/flat/backhand-index-pointing-left-default.svg'),
  pointingRight: require('fluentui-emoji/icons/flat/backhand-index-pointing-right-default.svg'),
  pointingDown: require('fluentui-emoji/icons/flat/backhand-index-pointing-down-default.svg'),
  pointingUp: require('fluentui-emoji/icons/flat/index-pointing-up-default.svg'),
  palmOut: require('fluentui-emoji/icons/flat/hand-with-fingers-splayed-default.svg'),
  palmDown: require('fluentui-emoji/icons/flat/palm-down-hand-default.svg'),
  backOfHand: require('fluentui-emoji/icons/flat/raised-back-of-hand-default.svg'),
  thumbUp: require('fluentui-emoji/icons/flat/thumbs-up-default.svg'),
  fist: require('fluentui-emoji/icons/flat/raised-fist-default.svg'),
  pinching: require('fluentui-emoji/icons/flat/pinching-hand-default.svg'),
} satisfies Record<string, number>;
