import { KeypadScope } from '../keypad/KeypadScope';
import { SheetFrame, type SheetProps } from '../shell/SheetFrame';

/** Open for as long as it is rendered. A sheet opened from a sheet goes among its children. */
export function Sheet({ children, ...props }: SheetProps) {
  return (
    <SheetFrame {...props}>
      <KeypadScope>{children}</KeypadScope>
    </SheetFrame>
  );
}
