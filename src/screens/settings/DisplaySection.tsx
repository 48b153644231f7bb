import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Segments';
import type { Option } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { Preferences } from '../../stores/preferencesStore';

type DisplayPreference = 'appearance' | 'theme' | 'temperatureUnit';

const OPTIONS: { [Name in DisplayPreference]: Option<Preferences[Name]>[] } = {
  appearance: [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
    { value: 'auto', label: 'Auto' },
  ],
  theme: [
    { value: 'brand', label: 'Brand' },
    { value: 'system', label: 'System' },
  ],
  temperatureUnit: [
    { value: 'celsius', label: '°C' },
    { value: 'fahrenheit', label: '°F' },
    { value: 'auto', label: 'Region' },
  ],
};

interface PreferenceChoiceProps {
  name: DisplayPreference;
  label: string;
}

function PreferenceChoice({ name, label }: PreferenceChoiceProps): ReactNode {
  const { preferences } = useServices().stores;
  const value = useAppStore('preferences', (state) => state[name]);
  return (
    <View className="gap-1.5">
      <Text aria-hidden>{label}</Text>
      <Segments<string>
        label={label}
        options={OPTIONS[name]}
        value={value}
        onChange={(newValue) => preferences.setState({ [name]: newValue })}
      />
    </View>
  );
}

export function DisplaySection(): ReactNode {
  const { systemColors } = useServices().platform;
  return (
    <Card title="Display" icon="color-palette-outline" isFoldable>
      <PreferenceChoice name="appearance" label="Appearance" />
      {systemColors && <PreferenceChoice name="theme" label="Theme" />}
      <PreferenceChoice name="temperatureUnit" label="Temperature" />
    </Card>
  );
}
