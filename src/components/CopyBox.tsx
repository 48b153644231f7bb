import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface CopyBoxProps {
  noun: 'code' | 'command';
  text: string;
}

export function CopyBox({ noun, text }: CopyBoxProps): ReactNode {
  const showToast = useAppStore('notices', (notices) => notices.showToast);

  async function copyText(): Promise<void> {
    if (await Clipboard.setStringAsync(text)) showToast('success', `Copied the ${noun}.`);
  }

  return (
    <View className="flex-row items-center gap-2 rounded-xl border-2 border-dashed border-outline bg-page py-2 pl-3 pr-1">
      <Text
        selectable
        testID={noun}
        variant={noun === 'code' ? 'heading' : 'caption'}
        className="flex-1"
      >
        {text}
      </Text>
      <IconButton icon="copy-outline" label={`Copy ${noun}`} onPress={copyText} />
    </View>
  );
}
