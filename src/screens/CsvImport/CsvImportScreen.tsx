import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';

import { useFilePicker } from '../../components/files/useFilePicker';
import { Button } from '../../components/kit/Button';
import { DotTabs } from '../../components/kit/DotTabs';
import { Notice } from '../../components/kit/Notice';
import { Busy } from '../../components/kit/Placeholder';
import { usePictureAspect } from '../../components/picture/usePictureAspect';
import { useOutputOn } from '../../components/shell/OutputSwitch';
import { Column } from '../../components/shell/Panes';
import type { Routes } from '../../components/shell/routes';
import { Screen } from '../../components/shell/Screen';
import { fixturesOf, type PreviewRow } from '../../fixtures/csv/preview';
import { newProfileId } from '../../fixtures/draft';
import { nearestSearch } from '../../fixtures/search';
import { importFixtures } from '../../model/edits';
import { count } from '../../model/words';
import { edit } from '../../stores/project';
import { toast, toastFailure } from '../../stores/toast';
import { LampPicker } from '../../components/library/LampPicker';
import { useIsTablet } from '../../theme/useIsTablet';
import { ColumnsCard } from './ColumnsCard';
import { FileStep } from './FileStep';
import { RowList } from './RowList';
import { useSheetPreview } from './useSheetPreview';

const STEPS = (['File', 'Columns', 'Preview'] as const).map((step) => ({ value: step, label: step }));
const SEND_OFF = 'Output is on, so these fixtures arrive with Send off.';

export function CsvImportScreen({ navigation }: NativeStackScreenProps<Routes, 'CsvImport'>) {
  const isTablet = useIsTablet();
  const isOutputOn = useOutputOn();
  const aspect = usePictureAspect();
  const files = useFilePicker();
  const { opened, rows, lamps, isReading, fault, open, setColumns, pickLamp } = useSheetPreview();
  const [step, setStep] = useState(STEPS[0].value);
  const [unticked, setUnticked] = useState<ReadonlySet<number>>(new Set());
  const [unknown, setUnknown] = useState<PreviewRow | null>(null);
  const wanted = rows.filter(({ line, errors }) => errors.length === 0 && !unticked.has(line));

  async function chooseFile() {
    const file = await files.pick('sheet').catch(toastFailure);
    if (!file || !(await open(file))) return;
    setUnticked(new Set());
    setStep('Columns');
  }

  function importRows() {
    // Said first, so that a refusal or the tier's limit takes its place.
    toast(`Imported ${count(wanted.length, 'fixture')}${isOutputOn ? ' with Send off' : ''}.`);
    if (!edit((project) => importFixtures(project, fixturesOf(wanted, !isOutputOn), aspect))) return;
    navigation.popTo('Stage');
  }

  function buildProfile({ written }: PreviewRow) {
    const profileId = newProfileId();
    pickLamp(written, { lampId: profileId });
    setUnknown(null);
    navigation.navigate('ProfileBuilder', { profileId, lampType: written.type, modeName: written.mode ?? '' });
  }

  const fileStep = <FileStep fileName={opened?.fileName} rowCount={rows.length} fault={fault} onChoose={chooseFile} />;
  const columnsStep = opened && <ColumnsCard sheet={opened.sheet} columns={opened.columns} onChange={setColumns} />;
  const previewStep = (
    <View className="flex-1 px-4">
      <RowList
        rows={rows}
        unticked={unticked}
        notice={isOutputOn && <Notice message={SEND_OFF} />}
        onUntick={setUnticked}
        onChooseLamp={setUnknown}
      />
    </View>
  );

  function mainAction() {
    if (!opened) return { label: 'Choose file', onPress: chooseFile };
    if (!isTablet && step !== 'Preview') return { label: 'Preview', onPress: () => setStep('Preview') };
    return { label: `Import ${count(wanted.length, 'row')}`, disabled: wanted.length === 0, onPress: importRows };
  }

  function content() {
    if (isReading) return <Busy label="Reading the sheet" />;
    if (!opened) return <Column>{fileStep}</Column>;
    return isTablet ? (
      <View className="flex-1 flex-row">
        {previewStep}
        <View className="-ml-4 w-dialog">
          <Column>
            {fileStep}
            {columnsStep}
          </Column>
        </View>
      </View>
    ) : (
      <>
        <DotTabs label="Step" options={STEPS} value={step} onChange={setStep} />
        {step === 'Preview' ? previewStep : <Column>{step === 'File' ? fileStep : columnsStep}</Column>}
      </>
    );
  }

  return (
    <Screen title="CSV import" footer={<Button kind="primary" busy={isReading} className="flex-1" {...mainAction()} />}>
      {content()}
      {files.sheet}
      {unknown && (
        <LampPicker
          title={unknown.written.type || 'Choose lamp'}
          firstLampId={unknown.lamp?.id}
          firstSearch={nearestSearch(lamps, unknown.written.type)}
          onPick={({ id }, { name }) => pickLamp(unknown.written, { lampId: id, modeName: name })}
          onBuild={() => buildProfile(unknown)}
          onClose={() => setUnknown(null)}
        />
      )}
    </Screen>
  );
}
