import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { ChoiceGroup } from '../../src/components/ChoiceGroup';
import { PickerField } from '../../src/components/form/PickerField';
import { Notice } from '../../src/components/Notice';
import { OptionSheet } from '../../src/components/sheets/OptionSheet';
import { useFeedback } from '../../src/hooks/useFeedback';
import type { DevTools } from './devTools';

const VOLUMES_ML = [100, 250, 330, 500];
const CODE_POLLING_INTERVAL_MS = 1000;

interface IndexPickerProps {
  label: string;
  optionLabels: string[];
  index: number;
  onSelect: (index: number) => void;
}

function IndexPicker({ label, optionLabels, index, onSelect }: IndexPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField label={label} valueText={optionLabels[index]} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={optionLabels.map((optionLabel, value) => ({ label: optionLabel, value }))}
        value={index}
        onSelect={onSelect}
      />
    </>
  );
}

/** Pours as a station would: a chosen code at a chosen tap. */
export function PourControl({ tools, onStart }: { tools: DevTools; onStart: () => void }) {
  const { showError } = useFeedback();
  const { data: taps = [] } = useQuery({ queryKey: ['dev', 'taps'], queryFn: tools.listTaps });
  const { data: codes = [] } = useQuery({
    queryKey: ['dev', 'codes'],
    queryFn: tools.listCodes,
    select: (allCodes) => allCodes.filter(({ type }) => type === 'qr'),
    refetchInterval: CODE_POLLING_INTERVAL_MS,
  });
  const [tapIndex, setTapIndex] = useState(0);
  const [codeIndex, setCodeIndex] = useState(0);
  const [volumeMl, setVolumeMl] = useState(330);
  const tap = taps[tapIndex];
  const code = codes[codeIndex];
  if (!tap || !code) return <Notice message="Waiting for a tap and a code to pour with." />;

  const startPour = () => {
    onStart();
    tools.pour(tap, code.value, volumeMl).then((refusal) => {
      if (refusal) showError(`The tap refused: ${refusal}`);
    }, showError);
  };

  return (
    <>
      <IndexPicker
        label="Code"
        optionLabels={codes.map(({ label }) => label)}
        index={codeIndex}
        onSelect={setCodeIndex}
      />
      <IndexPicker
        label="Tap"
        optionLabels={taps.map(
          (each) => `${each.venueName} · ${each.tapNumber} · ${each.productName}`,
        )}
        index={tapIndex}
        onSelect={setTapIndex}
      />
      <ChoiceGroup
        accessibilityLabel="Volume"
        options={VOLUMES_ML.map((value) => ({ value, label: `${value} ml` }))}
        value={volumeMl}
        onChange={setVolumeMl}
      />
      <Button label="Pour" onPress={startPour} />
    </>
  );
}
