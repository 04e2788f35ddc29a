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
import { lampKey, modeNamedBy } from '../../fixtures/csv/lamps';
import { fixturesOf, type PreviewRow } from '../../fixtures/csv/preview';
import { withLeftOut } from '../../fixtures/csv/review';
import { newProfileId } from '../../fixtures/draft';
import { nearestSearch } from '../../fixtures/search';
import { importFixtures } from '../../model/edits';
import { count } from '../../model/words';
import { platform } from '../../services/platform';
import { edit } from '../../stores/project';
import { dismissToast, toast, toastFailure, useToast } from '../../stores/toast';
import { LampPicker } from '../../components/library/LampPicker';
import { useIsTablet } from '../../theme/useIsTablet';
import { ColumnsCard } from './ColumnsCard';
import { FileStep } from './FileStep';
import { NumberingSwitch } from './NumberingSwitch';
import { RowList } from './RowList';
import { RowSheet } from './RowSheet';
import { forgetTicked, pickLamp } from './sheetChoices';
import { useSheetPreview } from './useSheetPreview';

const STEPS = (['File', 'Columns', 'Preview'] as const).map((step) => ({ value: step, label: step }));
const SEND_OFF = 'Output is on, so these fixtures arrive with Send off.';

export function CsvImportScreen({ navigation }: NativeStackScreenProps<Routes, 'CsvImport'>) {
  const isTablet = useIsTablet();
  const isOutputOn = useOutputOn();
  const aspect = usePictureAspect();
  const files = useFilePicker();
  const { opened, columns, rows, countsFromZero, lamps, isReading, fault, open } = useSheetPreview();
  const [step, setStep] = useState(STEPS[0].value);
  /** The row whose lamp is being picked, and the key of the rows that will get it. */
  const [picking, setPicking] = useState<{ row: PreviewRow; key: string } | null>(null);
  const [correctedKey, setCorrectedKey] = useState<string | null>(null);
  const corrected = rows.find(({ key }) => key === correctedKey);
  const wanted = rows.filter(({ isTicked }) => isTicked);

  async function chooseFile() {
    const file = await files.pick('sheet').catch(toastFailure);
    // A wide screen shows the rows at once, and turning it upright must not hide them.
    if (file && (await open(file))) setStep(isTablet ? 'Preview' : 'Columns');
  }

  function importRows() {
    dismissToast();
    if (!edit((project) => importFixtures(project, fixturesOf(wanted, !isOutputOn), aspect))) return;
    const done = withLeftOut(`Imported ${count(wanted.length, 'fixture')}${isOutputOn ? ' with Send off' : ''}.`, rows);
    // The edit may have named the tier's limit.
    toast([done, useToast.getState().toast?.message].filter(Boolean).join(' '));
    forgetTicked();
    navigation.popTo('Stage');
  }

  function buildProfile({ written }: PreviewRow, key: string) {
    const profileId = newProfileId();
    pickLamp(key, { lampId: profileId });
    setPicking(null);
    setCorrectedKey(null);
    navigation.navigate('ProfileBuilder', { profileId, lampType: written.type, modeName: written.mode ?? '' });
  }

  /** Props for a pane. Of a wide screen's two, the one that was last touched stays when the screen is turned upright. */
  const paneOf = (own: typeof step) => ({
    onStartShouldSetResponderCapture() {
      setStep(own);
      return false;
    },
  });

  // A phone's picker may hand over only a copy, so there the file is chosen again.
  const reload = opened && platform().files.by === 'listing' ? () => void open(opened.file) : undefined;
  const fileStep = (
    <FileStep
      fileName={opened?.file.name}
      rowCount={rows.length}
      fault={fault}
      onChoose={chooseFile}
      onReload={reload}
    />
  );
  const columnsStep = opened && columns && <ColumnsCard sheet={opened.sheet} columns={columns} />;
  const previewStep = (
    <View className="flex-1 px-4" {...paneOf('Preview')}>
      <RowList
        rows={rows}
        notices={
          <>
            {isOutputOn && <Notice message={SEND_OFF} />}
            <NumberingSwitch rows={rows} countsFromZero={countsFromZero} />
          </>
        }
        onChooseLamp={(row) => setPicking({ row, key: lampKey(row.written) })}
        onCorrect={({ key }) => setCorrectedKey(key)}
      />
    </View>
  );
  const lampPicker = picking && (
    <LampPicker
      title={picking.row.written.type || 'Choose lamp'}
      firstLampId={picking.row.lamp?.id}
      firstSearch={nearestSearch(lamps, picking.row.written.type)}
      firstModeOf={(lamp) =>
        (lamp.id === picking.row.lamp?.id && picking.row.modeName) || modeNamedBy(picking.row.written, lamp)
      }
      onPick={({ id }, { name }) => pickLamp(picking.key, { lampId: id, modeName: name })}
      onBuild={() => buildProfile(picking.row, picking.key)}
      onClose={() => setPicking(null)}
    />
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
        <View className="-ml-4 w-dialog" {...paneOf('Columns')}>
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
      {corrected ? (
        <RowSheet
          row={corrected}
          onChangeLamp={() => setPicking({ row: corrected, key: corrected.key })}
          onClose={() => setCorrectedKey(null)}
        >
          {lampPicker}
        </RowSheet>
      ) : (
        lampPicker
      )}
    </Screen>
  );
}
