import clsx from 'clsx';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/useTheme';
import { guarded, NOTES_TOUCHES, useTouchGuard } from '../kit/touchGuard';
import { useCloseOnBack } from './browserBack';
import { InLayer } from './cover';
import { Toasts } from './Toasts';

interface Props extends PropsWithChildren {
  label: string;
  /** Darkens what lies under it. Sheets do not, so that the preview keeps its true colours. */
  dim?: boolean;
  /** Shows toasts over the layer's foot, where its head has what must stay in sight. */
  toastsLow?: boolean;
  /** On Escape, or the back button of Android or a browser. */
  onClose(): void;
  onPressOutside?(): void;
  className: string;
}

/** iOS refuses to present a modal while another is being dismissed, as when a menu opens a dialog. */
const IOS_DISMISSAL_MS = 50;

/** In a browser, a modal under another loses its `role` but keeps `aria-modal`, which only a dialog may have. */
const STAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

/** The window-filling base of a sheet or dialog. */
export function Layer({ label, dim, toastsLow, onClose, onPressOutside, className, children }: Props) {
  const { variables } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const admit = useTouchGuard();
  useCloseOnBack(onClose);
  const [visible, setVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), IOS_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      visible={visible}
      aria-label={label}
      {...STAYS_A_DIALOG}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <View style={variables} className="flex-1">
          {/* It takes the first focus, which would otherwise put the Output switch under the space bar. */}
          <View
            tabIndex={-1}
            className={clsx('absolute inset-0 web:outline-none', dim && 'bg-black/60')}
            onStartShouldSetResponder={() => true}
            onResponderRelease={guarded(admit, onPressOutside)}
            {...NOTES_TOUCHES}
          />
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
          >
            <View pointerEvents="box-none" className={clsx('flex-1', className)}>
              <InLayer value>{children}</InLayer>
              <Toasts className={toastsLow ? 'bottom-24' : 'top-16'} />
            </View>
          </KeyboardAvoidingView>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
