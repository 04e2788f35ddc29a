import clsx from 'clsx';
import { memo } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps, type TextStyle } from 'react-native';

import { clamp } from '../../colour/maths';
import type { Tone } from '../../theme/tokens';

const VARIANTS = {
  caption: 'font-regular text-caption',
  tag: 'font-strong text-caption',
  body: 'font-regular text-body',
  label: 'font-strong text-body',
  heading: 'font-strong text-heading',
  title: 'font-heavy text-title',
  readout: 'font-heavy text-readout',
  keypad: 'font-strong text-keypad',
};

const TONES: Record<Tone, string> = {
  plain: 'text-plain',
  muted: 'text-muted',
  link: 'text-link',
  alarm: 'text-alarm',
  ink: 'text-ink',
  white: 'text-white',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export const Text = memo(function Text({ variant = 'body', tone = 'plain', className, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.4}
      className={clsx(VARIANTS[variant], TONES[tone], className)}
      style={style ? [TABULAR, style] : TABULAR}
      {...props}
    />
  );
});

/** Every row fits the narrowest phone at the usual text size. A wide window's panes are no wider than a phone. */
const WIDTHS = { narrowest: 320, pane: 380 };

/** Text in a row that cannot wrap. It follows the system's text size only as far as the window's width allows. */
export function FittedText(props: Props) {
  const width = clamp(useWindowDimensions().width, WIDTHS.narrowest, WIDTHS.pane);
  return <Text maxFontSizeMultiplier={width / WIDTHS.narrowest} {...props} />;
}
