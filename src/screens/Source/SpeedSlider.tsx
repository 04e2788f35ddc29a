import { Slider } from '../../components/kit/Slider';
import { speedSpec } from '../../components/source/numbers';
import type { Source } from '../../model/types';

export function SpeedSlider({ source }: { source: Source }) {
  return <Slider {...speedSpec(source)} increment={5} detents={[100]} />;
}
