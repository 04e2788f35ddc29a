import clsx from 'clsx';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { clamp } from '../../colour/maths';
import { playheadOf } from '../../stores/live';
import { explainLock, useIsLocked } from '../../stores/project';
import { toast } from '../../stores/toast';
import { useKeypadProps } from '../keypad/KeypadScope';
import { NumberButton } from '../keypad/NumberField';
import { DragArea, finenessOf, type DragPoint } from '../kit/DragArea';
import { Icon } from '../kit/Icon';
import { nudgeProps } from '../kit/keys';
import { Marker } from './Marker';
import type { MarkerHandle } from './markerProps';
import { seek, timeSpec, trimSpec, type Clip, type End } from './numbers';
import { HANDLE_WIDTH, landing, partAt, secondsAt, secondsPerPoint, type Span } from './scrubbing';
import { formatTime } from './time';
import { usePlayhead, useReadout } from './usePlayhead';

/** A touch moves nothing until it has gone this far along the bar, and further along it than across. */
const DRAG_FROM = 8;
const NUDGE_SECONDS = 0.1;

/** A handle that is being dragged. The clip is trimmed when it is let go. */
interface Held {
  end: End;
  seconds: number;
}

/** While a handle is held, it shows that handle's time instead. */
function TimeButton({ held, ...clip }: Clip & { held: Held | null }) {
  const spec = timeSpec(clip, useReadout(clip.source.id));
  const keypad = useKeypadProps(spec);
  const shown = held ? { ...trimSpec(clip, held.end), value: held.seconds } : spec;
  return <NumberButton named spec={{ ...shown, display: formatTime(shown.value) }} className="w-16" {...keypad} />;
}

function Handle({ end, isLocked }: { end: End; isLocked: boolean }) {
  const arrow = end === 'in' ? 'chevron-forward' : 'chevron-back';
  return (
    <View
      style={{ width: HANDLE_WIDTH, [end === 'in' ? 'left' : 'right']: -HANDLE_WIDTH }}
      className={clsx(
        'absolute inset-y-0 items-center justify-center',
        end === 'in' ? 'rounded-l-field' : 'rounded-r-field',
        isLocked ? 'bg-off' : 'bg-action',
      )}
    >
      <Icon name={isLocked ? 'lock-closed' : arrow} tone="white" size={12} />
    </View>
  );
}

interface Props extends Clip {
  onTapHandle?(end: End): void;
}

/** A clip's time, and its bar with the playhead and the In and Out handles. Only a sideways drag moves any of them. */
export function Scrubber({ onTapHandle, ...clip }: Props) {
  const { source, length } = clip;
  const isLocked = useIsLocked();
  const [held, setHeld] = useState<Held | null>(null);
  const marker = useRef<MarkerHandle>(null);
  const drag = useRef<{ part: End | 'playhead'; seconds: number; hasMoved: boolean } | null>(null);

  const span: Span = { in: Math.min(source.in, length), out: Math.min(source.out ?? length, length), length };
  const shown = held ? { ...span, [held.end]: held.seconds } : span;

  usePlayhead(
    source.id,
    useCallback(
      (seconds) => {
        if (drag.current?.part === 'playhead' && drag.current.hasMoved) return;
        marker.current?.moveTo(clamp(seconds / length, 0, 1));
      },
      [length],
    ),
  );

  function scrubTo(seconds: number) {
    const to = landing(span, 'playhead', seconds);
    marker.current?.moveTo(to / length);
    seek(source, to);
  }

  function onDrag(point: DragPoint) {
    const { x, y, dx, start, width, first } = point;
    if (first) {
      const part = partAt(span, start.x, width);
      drag.current = {
        part,
        seconds: part === 'playhead' ? secondsAt(span, start.x, width) : span[part],
        hasMoved: false,
      };
    }
    const now = drag.current;
    if (!now) return;
    now.seconds += ((first ? x - start.x : dx) * secondsPerPoint(span, width)) / finenessOf(point);
    now.hasMoved ||= Math.abs(x - start.x) > Math.max(DRAG_FROM, Math.abs(y - start.y));
    if (!now.hasMoved) return;
    if (now.part === 'playhead') scrubTo(now.seconds);
    else if (!isLocked) setHeld({ end: now.part, seconds: landing(span, now.part, now.seconds) });
  }

  function onRelease() {
    if (!drag.current) return;
    const { part, seconds, hasMoved } = drag.current;
    drag.current = null;
    setHeld(null);
    if (part === 'playhead') {
      if (!hasMoved) toast('Drag along the bar to scrub.');
    } else if (isLocked) explainLock();
    else if (hasMoved) trimSpec(clip, part).onChange(landing(span, part, seconds));
    else onTapHandle?.(part);
  }

  return (
    <View className="flex-1 flex-row gap-1">
      <TimeButton {...clip} held={held} />
      <DragArea
        sideways
        role="slider"
        aria-label="Scrub bar"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(length)}
        aria-valuenow={Math.round(span.in)}
        aria-valuetext={`In ${formatTime(span.in)}, Out ${formatTime(span.out)}`}
        {...nudgeProps((right, up) =>
          seek(source, landing(span, 'playhead', (playheadOf(source.id) ?? span.in) + (right + up) * NUDGE_SECONDS)),
        )}
        onDrag={onDrag}
        onRelease={onRelease}
        className="min-h-target flex-1 overflow-hidden"
      >
        <View className="pointer-events-none absolute inset-x-0 inset-y-2 rounded-field border-2 border-edge bg-well" />
        <View className="pointer-events-none flex-1" style={{ marginHorizontal: HANDLE_WIDTH }}>
          <View
            className="absolute inset-y-0"
            style={{ left: `${(100 * shown.in) / length}%`, width: `${(100 * (shown.out - shown.in)) / length}%` }}
          >
            <View className={clsx('flex-1 border-y-2 bg-card', isLocked ? 'border-off' : 'border-action')}>
              <View className="flex-1 bg-accent opacity-30" />
            </View>
            <Handle end="in" isLocked={isLocked} />
            <Handle end="out" isLocked={isLocked} />
          </View>
          <Marker ref={marker}>
            <View className="absolute inset-y-0 -ml-1 w-2 rounded-full border-2 border-ink bg-white" />
          </Marker>
        </View>
      </DragArea>
    </View>
  );
}
