import clsx from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { DUV_LIMIT, KELVIN_LIMITS, TINT_PER_DUV, type White } from '../../colour/colour';
import { DASH, formatWhite } from '../../colour/format';
import { isLikelySlip } from '../../colour/match';
import { whiteOfXy } from '../../colour/readout';
import { duvOf, nearestGel, tintOf } from '../../colour/tint';
import { RANGES } from '../../model/limits';
import { useIsShort } from '../../theme/useIsShort';
import { formatNumber, type NumberSpec } from '../keypad/entry';
import { Keypad } from '../keypad/Keypad';
import { Dialog } from '../kit/Dialog';
import { Segments } from '../kit/Segments';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { GreenKeys, Key, KeyStrip } from './GelKeys';

type Figures = Partial<Record<'kelvin' | 'duv' | 'x' | 'y', number>>;

interface Field extends Omit<NumberSpec, 'value' | 'onChange'> {
  figure: keyof Figures;
  /** What is typed for a figure of 1. */
  scale?: number;
}

const around = (limit: number) => ({ min: -limit, max: limit });
const coordinate = (axis: 'x' | 'y'): Field => ({ label: axis, figure: axis, range: RANGES.unit, decimals: 5 });

const KELVIN: Field = { label: 'Kelvin', figure: 'kelvin', range: KELVIN_LIMITS, unit: 'K' };
const DUV: Field = { label: 'Duv', figure: 'duv', range: around(DUV_LIMIT), decimals: 5 };
const TINT: Field = { ...DUV, label: 'Tint', range: around(tintOf(DUV_LIMIT)), decimals: 1, scale: TINT_PER_DUV };
const GEL: Field = { ...DUV, label: 'Gel' };

const WAYS = [
  { label: 'Tint', value: [KELVIN, TINT] },
  { label: 'Duv', value: [KELVIN, DUV] },
  { label: 'Gel', value: [KELVIN, GEL] },
  { label: 'xy', value: [coordinate('x'), coordinate('y')] },
];

/** It outlasts the sheet, since the next lamp is read with the same meter. */
const useWay = create(() => ({ fields: WAYS[0].value }));

function whiteFrom({ kelvin, duv = 0, x, y }: Figures, fields: Field[]): White | null {
  if (fields.includes(KELVIN)) return kelvin === undefined ? null : { kelvin, duv };
  return x === undefined || y === undefined ? null : whiteOfXy([x, y]);
}

interface Props extends PropsWithChildren {
  asked: White;
  onRead(read: White): void;
}

/** Takes a meter's reading as Kelvin with tint, Duv or a gel, or as xy. A tint that is left alone counts as right. */
export function MeterReading({ asked, onRead, children }: Props) {
  const isShort = useIsShort();
  const half = isShort ? 'flex-1 gap-2' : 'gap-2';
  const { fields } = useWay();
  const [figures, setFigures] = useState<Figures>({ duv: asked.duv });
  const [place, setPlace] = useState(0);
  const [doubted, setDoubted] = useState<White>();
  const field = fields[place];

  const put = ({ figure, scale = 1 }: Field, typed?: number): Figures => ({
    ...figures,
    [figure]: typed && typed / scale,
  });

  function specOf(each: Field): NumberSpec {
    const figure = figures[each.figure];
    const isWhole = (typed: Figures) => fields.every((other) => typed[other.figure] !== undefined);
    return {
      ...each,
      value: (figure ?? 0) * (each.scale ?? 1),
      display: figure === undefined ? DASH : each === GEL ? nearestGel(tintOf(figure)) : undefined,
      refuse: (typed) =>
        isWhole(put(each, typed)) && !whiteFrom(put(each, typed), fields) ? 'Too far from white' : null,
      onChange: (typed) => setFigures(put(each, typed)),
    };
  }

  function submit(entered = figures) {
    setFigures(entered);
    const missing = fields.findIndex(({ figure }) => entered[figure] === undefined);
    const read = whiteFrom(entered, fields);
    if (missing >= 0 || !read) setPlace(Math.max(missing, 0));
    else if (isLikelySlip({ asked, read })) setDoubted(read);
    else onRead(read);
  }

  function changeWay(chosen: Field[]) {
    useWay.setState({ fields: chosen });
    setPlace(figures[chosen[0].figure] === undefined ? 0 : 1);
  }

  return (
    <View className={isShort ? 'flex-row gap-4' : 'flex-col gap-2'}>
      <View className={half}>
        {children}
        <Segments label="The meter gives" options={WAYS} value={fields} onChange={changeWay} />
        <View className="flex-row gap-2">
          {fields.map((each, at) => (
            <Touch
              key={each.label}

              aria-current={at === place}
              onPress={() => setPlace(at)}
              className={clsx(
                'flex-1 items-center justify-center border-b-3',
                at === place ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text variant="caption" tone="muted">
                {each.label}
              </Text>
              <Text variant="label">{formatNumber(specOf(each))}</Text>
            </Touch>
          ))}
        </View>
      </View>
      <View className={half}>
        {field === GEL ? (
          <>
            <Text variant="caption" tone="muted">
              Tap the cast that the lamp has. If the meter asks for minus green, the lamp is plus green.
            </Text>
            <GreenKeys onPress={(tint) => submit({ ...figures, duv: duvOf(tint) })} />
            <KeyStrip>
              <Key text="No cast" onPress={() => submit({ ...figures, duv: 0 })} />
            </KeyStrip>
          </>
        ) : (
          <Keypad
            key={field.label}
            spec={specOf(field)}
            onType={(typed) => setFigures(put(field, typed))}
            onNext={place === 0 ? () => setPlace(1) : undefined}
            onDone={() => submit()}
          />
        )}
      </View>
      {doubted && (
        <Dialog
          title="Is that reading right?"
          message={`${formatWhite(doubted)} is a long way from ${formatWhite(asked)}. Check the digits, and that the meter sees only this lamp.`}
          cancelLabel="Type again"
          confirm={{ label: 'Use it', onPress: () => onRead(doubted) }}
          onClose={() => setDoubted(undefined)}
        />
      )}
    </View>
  );
}
