import { penColors } from '@triplicate/domain/look/tokens';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';

export interface Pen {
  color: string;
  width: number;
}

const WIDTHS = { Thin: 3, Medium: 6, Thick: 11 };
const SWATCH_SIZE = 26;

export const FIRST_PEN: Pen = { color: penColors.Red, width: WIDTHS.Medium };

interface DotProps {
  label: string;
  color: string;
  size: number;
  selected: boolean;
  onPress(): void;
}

function Dot({ label, color, size, selected, onPress }: DotProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full border-2 active:opacity-60',
        selected ? 'border-white' : 'border-transparent',
      )}
    >
      <View
        className="rounded-full"
        style={{ width: size, height: size, backgroundColor: color }}
      />
    </Pressable>
  );
}

export function PenBar({
  pen,
  onChange,
  onUndo,
}: {
  pen: Pen;
  onChange(pen: Pen): void;
  onUndo(): void;
}) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-8 gap-y-1 p-3">
      <View role="radiogroup" aria-label="Colour" className="flex-row gap-1">
        {Object.entries(penColors).map(([label, color]) => (
          <Dot
            key={label}
            label={label}
            color={color}
            size={SWATCH_SIZE}
            selected={color === pen.color}
            onPress={() => onChange({ ...pen, color })}
          />
        ))}
      </View>
      <View className="flex-row gap-1">
        {Object.entries(WIDTHS).map(([label, width]) => (
          <Dot
            key={label}
            label={label}
            color={pen.color}
            size={width * 2}
            selected={width === pen.width}
            onPress={() => onChange({ ...pen, width })}
          />
        ))}
        <IconButton icon="arrow-undo-outline" color="white" label="Undo" onPress={onUndo} />
      </View>
    </View>
  );
}
