import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { ColourField } from '../../components/ColourPicker/ColourField';
import { Button, IconButton } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { Slider } from '../../components/kit/Slider';
import { generatorOf, isLocked } from '../../engine/generators';
import { PALETTE_SIZE, type NumberParam, type PaletteParam, type Param } from '../../engine/generators/generator';
import { updateSource } from '../../model/edits';
import { findSource } from '../../model/sources';
import type { Source } from '../../model/types';
import { edit } from '../../stores/project';
import { useShow } from '../../stores/show';
import { SpeedSlider } from './SpeedSlider';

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

function Control({ source: { id, params }, name, param }: { source: Source; name: string; param: Param }) {
  const value = params[name] ?? param.initial;
  const onChange = (next: Param['initial'], step?: object) =>
    edit((old) => updateSource(old, id, { params: { ...findSource(old, id)?.params, [name]: next } }), step);

  if (typeof value === 'number') return param.kind === 'number' && <NumberControl {...{ param, value, onChange }} />;
  if (Array.isArray(value)) return param.kind === 'palette' && <PaletteControl {...{ param, value, onChange }} />;
  return <ColourField label={param.label} colour={value} onChange={onChange} />;
}

/** The controls that a generator declares. Its `speed` parameter is part of the source's one Speed. */
export function GeneratorParams({ source }: { source: Source }) {
  const navigation = useNavigation();
  const locked = useShow(({ tier }) => isLocked(source, tier));
  const generator = generatorOf(source);
  if (!generator) return null;
  return (
    <>
      {locked && (
        <Notice
          kind="warning"
          message={`${generator.name} previews, but sends only with Pro.`}
          action={{ label: 'Licence', onPress: () => navigation.navigate('Licence') }}
        />
      )}
      {Object.entries(generator.params).map(([name, param]) =>
        name === 'speed' ? (
          <SpeedSlider key={name} source={source} />
        ) : (
          <Control key={name} {...{ source, name, param }} />
        ),
      )}
    </>
  );
}
