import { useStageLight } from '../../hooks/show/useStageLight.js';
import { Picker, Sheet, Toggle } from '../kit/index.js';

const LEVELS = [1, 0.75, 0.5, 0.3].map((value) => ({
  value,
  label: value === 1 ? 'Full' : `${value * 100}%`,
}));

/** The dimmer and the red palette. */
export default function LightSheet({ onClose }) {
  const { isRed, setIsRed, brightness, setBrightness } = useStageLight();
  return (
    <Sheet title="Screen" subtitle="For performance mode on this device." onClose={onClose}>
      <Picker label="Dimmer" options={LEVELS} value={brightness} onChange={setBrightness} />
      <Toggle
        label="Red on black"
        hint="Keeps your eyes used to the dark."
        value={isRed}
        onChange={setIsRed}
      />
    </Sheet>
  );
}
