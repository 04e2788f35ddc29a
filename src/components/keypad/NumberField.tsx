import clsx from 'clsx';

import { Labelled } from '../kit/Labelled';
import { FittedText } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { formatNumber, type NumberSpec } from './entry';
import { useKeypadProps, type KeypadProps } from './KeypadScope';

interface Props extends NumberSpec {
  hideLabel?: boolean;
  className?: string;
}

interface ButtonProps extends KeypadProps {
  spec: NumberSpec;
  /** Writes the label inside, over the number. */
  named?: boolean;
  className: string;
}

export function NumberButton({ spec, named, className, ...props }: ButtonProps) {
  const text = formatNumber(spec);
  return (
    <Touch
      aria-label={`${spec.label}: ${text}`}
      className={clsx('items-center justify-center rounded-field border-2 border-edge bg-well', className)}
      {...props}
    >
      {named && (
        <FittedText variant="caption" tone="muted">
          {spec.label}
        </FittedText>
      )}
      <FittedText variant="label" numberOfLines={1}>
        {text}
      </FittedText>
    </Touch>
  );
}

/** A number that opens the keypad. */
export function NumberField({ hideLabel, className, ...spec }: Props) {
  const keypad = useKeypadProps(spec);
  return (
    <Labelled label={spec.label} hideLabel={hideLabel} labelLines={1} className={className}>
      <NumberButton spec={spec} className="px-1" {...keypad} />
    </Labelled>
  );
}
