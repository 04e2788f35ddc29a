import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ConsoleStatus } from '../../components/ConsoleStatus';
import { UndoButtons } from '../../components/fixture/UndoButtons';
import { Notice } from '../../components/kit/Notice';
import { LiveCard } from '../../components/picture/LiveCard';
import { Panes } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { watchControl } from '../../stores/live';
import { useShow } from '../../stores/show';
import { AmountSection, ColoursSection, PanTiltSection } from './sections';

function ConsoleNotice() {
  const [overridden, setOverridden] = useState(false);
  const input = useShow(({ status }) => status?.input);
  useFocusEffect(useCallback(() => watchControl(({ grade }) => setOverridden(grade !== null)), []));
  if (!overridden) return null;
  if (input?.state === 'lost') return <ConsoleStatus {...input} />;
  return <Notice kind="warning" title="A console is grading" message="Its values replace these until it lets go." />;
}

export function GradeScreen() {
  return (
    <Screen title="Grade" actions={<UndoButtons />}>
      <Panes
        preview={<LiveCard />}
        side={
          <>
            <AmountSection title="Exposure" icon="sunny-outline" field="exposure" unit="EV" />
            <AmountSection title="Saturation" icon="water-outline" field="saturation" />
            <ColoursSection title="Lift" icon="moon-outline" field="lift" />
            <ColoursSection title="Gamma" icon="contrast-outline" field="gamma" />
            <ColoursSection title="Gain" icon="flash-outline" field="gain" />
          </>
        }
      >
        <ConsoleNotice />
        <PanTiltSection />
      </Panes>
    </Screen>
  );
}
