import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { ColourField } from '../../components/ColourPicker/ColourField';
import { Button, IconButton } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { Section } from '../../components/kit/Section';
import { Slider } from '../../components/kit/Slider';
import { generatorOf, isLocked } from '../../engine/generators';
import { PALETTE_SIZE, type NumberParam, type PaletteParam, type Param } from '../../engine/generators/generator';
import { liveSource, updateLiveSource } from '../../model/sources';
import { edit, useProject } from '../../stores/project';
import { useShow } from '../../stores/show';

const UNITS = {
  times: { factor: 1, unit: '×', decimals: 2, increment: 0.1, detents: [1] },
  percent: { factor: 100, unit: '%', increment: 1 },
  degrees: { factor: 1, unit: '°', increment: 5, detents: [-90, 0, 90] },
};

interface ControlProps<P extends Param> {
  param: P;
  value: P['initial'];
  onChange(value: P['initial'], step?: object): void;
}

function NumberControl({ param, value, onChange }: ControlProps<NumberParam>) {
  const { factor, ...format } = UNITS[param.unit];
  const range = { min: param.range.min * factor, max: param.range.max * factor };
  return (
    <Slider
      {...format}
      label={param.label}
      range={range}
      value={value * factor}
      onChange={(shown, step) => onChange(shown / factor, step)}
    />
  );
}

function PaletteControl({ param, value: colours, onChange }: ControlProps<PaletteParam>) {
  const replace = (at: number, ...by: Colour[]) => [...colours.slice(0, at), ...by, ...colours.slice(at + 1)];
  return (
    <View role="group" aria-label={param.label} className="gap-2">
      {colours.map((colour, at) => (
        <View key={at} className="flex-row items-end gap-1">
          <View className="flex-1">
            <ColourField
              label={`Colour ${at + 1}`}
              colour={colour}
              onChange={(picked, step) => onChange(replace(at, picked), step)}
            />
          </View>
          <IconButton
            label={`Remove colour ${at + 1}`}
            icon="trash-outline"
            disabled={colours.length === PALETTE_SIZE.min}
            onPress={() => onChange(replace(at))}
          />
        </View>
      ))}
      <Button
        label="Add colour"
        icon="add"
        disabled={colours.length === PALETTE_SIZE.max}
        onPress={() => onChange([...colours, ...colours.slice(-1)])}
      />
    </View>
  );
}

function Control({ name, param }: { name: string; param: Param }) {
  const value = useProject((project) => liveSource(project)?.params[name] ?? param.initial);
  const onChange = (next: Param['initial'], step?: object) =>
    edit((old) => updateLiveSource(old, ({ params }) => ({ params: { ...params, [name]: next } })), step);

  if (typeof value === 'number') return param.kind === 'number' && <NumberControl {...{ param, value, onChange }} />;
  if (Array.isArray(value)) return param.kind === 'palette' && <PaletteControl {...{ param, value, onChange }} />;
  return <ColourField label={param.label} colour={value} onChange={onChange} />;
}

/** The controls that the project's generator declares. */
export function GeneratorParams() {
  const navigation = useNavigation();
  const tier = useShow((store) => store.tier);
  const generator = useProject((project) => generatorOf(liveSource(project)));
  const locked = useProject((project) => isLocked(liveSource(project), tier));
  if (!generator) return null;
  return (
    <Section key={generator.name} title={`${generator.name} settings`} icon="options-outline">
      {locked && (
        <Notice
          kind="warning"
          message={`${generator.name} previews, but sends only with Pro.`}
          action={{ label: 'Licence', onPress: () => navigation.navigate('Licence') }}
        />
      )}
      {Object.entries(generator.params).map(([name, param]) => (
        <Control key={name} name={name} param={param} />
      ))}
    </Section>
  );
}
