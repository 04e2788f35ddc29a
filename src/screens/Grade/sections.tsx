import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { neutralGrade, type Grade, type Triple } from '../../colour/colour';
import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import type { IconName } from '../../components/kit/Icon';
import { Section } from '../../components/kit/Section';
import { Slider, type Scale } from '../../components/kit/Slider';
import { withDetails } from '../../model/details';
import { RANGES } from '../../model/limits';
import { edit, useProject } from '../../stores/project';
import { CHIPS } from '../../theme/tokens';
import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';
import { Trackball } from './Trackball';

const NEUTRAL = neutralGrade();
const COLOURS = [CHIPS.red, CHIPS.green, CHIPS.blue];
/** Puts a gamma of 1 in the middle of its track. */
const GAMMA_SCALE: Scale = { toPlace: (gamma) => Math.log2(gamma) / 4 + 0.5, toValue: (place) => 2 ** (4 * place - 2) };

function setGrade(changed: Partial<Grade>, step?: object): void {
  edit((old) => withDetails(old, { grade: { ...old.project.grade, ...changed } }), step);
}

interface Heading {
  title: string;
  icon: IconName;
}

function ResettableSection({ fields, ...section }: PropsWithChildren<Heading & { fields: (keyof Grade)[] }>) {
  const isNeutral = useProject(({ project }) =>
    fields.every((field) => `${project.grade[field]}` === `${NEUTRAL[field]}`),
  );
  const reset = () => setGrade(Object.fromEntries(fields.map((field) => [field, NEUTRAL[field]])));
  const action = (
    <Button kind="link" label="Reset" aria-label={`Reset ${section.title}`} disabled={isNeutral} onPress={reset} />
  );
  return <Section {...section} action={action} />;
}

export function PanTiltSection() {
  const isShort = useIsShort();
  const turn = useProject(useShallow(({ project: { grade } }) => ({ pan: grade.pan, tilt: grade.tilt })));
  return (
    <ResettableSection title="Pan and tilt" icon="globe-outline" fields={['pan', 'tilt']}>
      <View className="flex-row items-center justify-evenly gap-3">
        <Trackball turn={turn} size={useIsTablet() && !isShort ? 200 : 156} onChange={setGrade} />
        <View className="w-24 gap-3">
          <NumberField
            label="Pan"
            unit="°"
            decimals={1}
            range={RANGES.pan}
            value={turn.pan}
            onChange={(pan) => setGrade({ pan })}
          />
          <NumberField
            label="Tilt"
            unit="°"
            decimals={1}
            range={RANGES.tilt}
            value={turn.tilt}
            onChange={(tilt) => setGrade({ tilt })}
          />
        </View>
      </View>
    </ResettableSection>
  );
}

export function AmountSection({
  field,
  unit,
  ...heading
}: Heading & { field: 'exposure' | 'saturation'; unit?: string }) {
  const value = useProject(({ project }) => project.grade[field]);
  return (
    <ResettableSection {...heading} fields={[field]}>
      <Slider
        hideLabel
        label={heading.title}
        unit={unit}
        decimals={2}
        increment={0.05}
        range={RANGES[field]}
        detents={[NEUTRAL[field]]}
        value={value}
        onChange={(next, step) => setGrade({ [field]: next }, step)}
      />
    </ResettableSection>
  );
}

export function ColoursSection({ field, ...heading }: Heading & { field: 'lift' | 'gamma' | 'gain' }) {
  const values = useProject(({ project }) => project.grade[field]);
  return (
    <ResettableSection {...heading} fields={[field]}>
      {COLOURS.map(({ name, fill }, at) => (
        <Slider
          key={name}
          label={`${name} ${field}`}
          fill={fill}
          decimals={2}
          increment={0.01}
          range={RANGES[field]}
          scale={field === 'gamma' ? GAMMA_SCALE : undefined}
          detents={[NEUTRAL[field][at]]}
          value={values[at]}
          onChange={(next, step) => {
            const changed: Triple = [...values];
            changed[at] = next;
            setGrade({ [field]: changed }, step);
          }}
        />
      ))}
    </ResettableSection>
  );
}
