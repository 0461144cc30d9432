import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-dm-bold text-2xl',
  title: 'font-dm-semibold text-xl',
  heading: 'font-dm-medium text-lg leading-6',
  name: 'font-dm-medium text-base',
  body: 'font-poppins text-base',
  detail: 'font-poppins text-sm',
  label: 'font-poppins-medium text-sm',
  button: 'font-poppins-medium text-base',
  caption: 'font-poppins text-xs',
  pill: 'font-poppins-medium text-xs',
};

const COLORS = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  hint: 'text-hint',
  accent: 'text-accent',
  danger: 'text-danger',
  white: 'text-white',
  violet: 'text-violet',
  blue: 'text-blue',
  orange: 'text-orange',
  green: 'text-green',
  red: 'text-red',
  grey: 'text-grey',
  'toast-title': 'text-toast-title',
  'toast-detail': 'text-toast-detail',
};

/** How far the system's text size can enlarge text. iOS goes to 3.6, where no word fits a line. */
export const MAX_TEXT_SCALE = 2;

/** For text that is large already, or that shares a row with its like. */
const MAX_TIGHT_SCALE = 1.5;
const TIGHT_VARIANTS = ['display', 'title', 'button'];

export type TextColor = keyof typeof COLORS;

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: TextColor; className?: string };

export function Text({ variant = 'body', color = 'ink', className, ...props }: Props) {
  return (
    <NativeText
      className={clsx(VARIANTS[variant], COLORS[color], className)}
      maxFontSizeMultiplier={TIGHT_VARIANTS.includes(variant) ? MAX_TIGHT_SCALE : MAX_TEXT_SCALE}
      {...props}
    />
  );
}
