import { useStore } from 'zustand';

import { FAULT_KINDS, setPackServerFault } from '../packServer/control';
import {
  AUDIO_FAULTS,
  DATABASE_FAULTS,
  previewSettings,
  SPEECH_BEHAVIORS,
  type PreviewSettings,
} from '../previewSettings';
import { getManifestUrl } from '../standIns/createPreviewServices';

type Props = { getPhoneWindow: () => Window | null };

const FONT_SCALES = [1, 1.3, 1.5, 2];

function renderOptions(values: readonly string[]) {
  return values.map((value) => <option key={value}>{value}</option>);
}

function selectServerFault(value: string): void {
  const kind = FAULT_KINDS.find((faultKind) => faultKind === value);
  void setPackServerFault(getManifestUrl(), kind ? { kind } : null);
}

async function eraseAllData(): Promise<void> {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    if (name) indexedDB.deleteDatabase(name);
  }
  location.reload();
}

export function PreviewControls({ getPhoneWindow }: Props) {
  const settings = useStore(previewSettings);

  function updateSetting(key: keyof PreviewSettings, value: string | number | boolean) {
    previewSettings.setState({ [key]: value });
    getPhoneWindow()?.preview?.updateSettings({ [key]: value });
  }

  function updateFontScale(fontScale: number) {
    updateSetting('fontScale', fontScale);
    getPhoneWindow()?.location.reload();
  }

  async function loadDemoProgress() {
    await getPhoneWindow()?.preview?.writeDemoProgress();
    getPhoneWindow()?.location.reload();
  }

  const renderCheckbox = (label: string, key: keyof PreviewSettings) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={settings[key] === true}
        onChange={(event) => updateSetting(key, event.target.checked)}
      />
    </label>
  );
  const renderSelect = (label: string, key: keyof PreviewSettings, values: readonly string[]) => (
    <label>
      {label}
      <select
        value={String(settings[key])}
        onChange={(event) => updateSetting(key, event.target.value)}
      >
        {renderOptions(values)}
      </select>
    </label>
  );

  return (
    <>
      <label>
        Text size
        <select
          value={settings.fontScale}
          onChange={(event) => updateFontScale(Number(event.target.value))}
        >
          {FONT_SCALES.map((scale) => (
            <option key={scale} value={scale}>{`${scale * 100}%`}</option>
          ))}
        </select>
      </label>
      <label>
        Days from today
        <input
          type="number"
          value={settings.dayOffset}
          onChange={(event) => updateSetting('dayOffset', Number(event.target.value))}
        />
      </label>
      {renderCheckbox('App in the foreground', 'isForeground')}
      <h2>Data</h2>
      <button onClick={() => void loadDemoProgress()}>Load demo progress</button>
      <button onClick={() => void eraseAllData()}>Erase everything</button>
      <h2>Faults</h2>
      {renderSelect('Audio', 'audioFault', AUDIO_FAULTS)}
      {renderSelect('Database', 'databaseFault', DATABASE_FAULTS)}
      {renderCheckbox('Notifications denied', 'isNotificationDenied')}
      <h2>French download</h2>
      {renderCheckbox('Offline', 'isOffline')}
      {renderCheckbox('Low storage', 'isStorageLow')}
      <label>
        Server fault
        <select onChange={(event) => selectServerFault(event.target.value)}>
          {renderOptions(['none', ...FAULT_KINDS])}
        </select>
      </label>
      <h2>Speech</h2>
      {renderSelect('Microphone', 'speechBehavior', SPEECH_BEHAVIORS)}
      <label>
        Transcript
        <input
          value={settings.transcript}
          onChange={(event) => updateSetting('transcript', event.target.value)}
        />
      </label>
    </>
  );
}
