import { tones, type Tone } from '../../theme/colors';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';

interface TapNumberProps {
  number: number;
  tone?: Tone;
  size?: number;
}

export function TapNumber({ number, tone = 'neutral', size = 40 }: TapNumberProps) {
  return (
    <IconSquare tone={tone} size={size}>
      <Text
        variant={size < 40 ? 'label' : 'rowTitle'}
        color={tone === 'neutral' ? 'text' : tones[tone].foreground}
        maxFontSizeMultiplier={1.2}
        tabular
      >
        {number}
      </Text>
    </IconSquare>
  );
}
