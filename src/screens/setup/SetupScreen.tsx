import type { OutletAnnouncement } from '@sconce/core/outlet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { listInstallArticles } from '../../data/guide';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useSetupOutlets } from '../../hooks/useSetupOutlets';
import type { ScreenProps } from '../../navigation/routes';
import type { EnteredCode } from '../matter/enteredCode';
import { MatterCodeEntry } from '../matter/MatterCodeEntry';
import { DoneStep } from './DoneStep';
import { FindStep } from './FindStep';
import { InstallStep } from './InstallStep';
import { MatterMatchStep } from './MatterMatchStep';
import { ModelStep } from './ModelStep';
import { NameStep, NEW_ROOM } from './NameStep';
import type { NameDraft } from './NameStep';
import { PairingStep } from './PairingStep';
import { StepFrame } from './StepFrame';

type Page =
  | { name: 'model' | 'pairing' | 'find' | 'matterCode' }
  | { name: 'install'; articleIndex: number }
  | { name: 'matterMatch'; code: EnteredCode }
  | { name: 'name' | 'done'; outlet: OutletAnnouncement };

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactNode {
  const { roomId, repeatedModel } = route.params;
  const { home, rooms } = useOpenHome();
  const outlets = useSetupOutlets();
  const [model, setModel] = useState(repeatedModel);
  const [typedCode, setTypedCode] = useState('');
  const suggestedRoom = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  const [nameDraft, setNameDraft] = useState<NameDraft>({
    name: '',
    roomId: roomId === home.id ? null : (suggestedRoom?.id ?? NEW_ROOM),
    newRoomName: '',
  });
  // The newest page is first. Back drops it.
  const [[page, ...earlierPages], setPages] = useState<Page[]>([
    { name: repeatedModel ? 'find' : 'model' },
  ]);
  useBackInterceptor(earlierPages.length > 0, () => setPages(earlierPages));

  const openPage = (nextPage: Page): void => setPages((pages) => [nextPage, ...pages]);
  const installArticles = listInstallArticles(model ?? 'P');

  switch (page?.name) {
    case 'install': {
      const article = installArticles[page.articleIndex];
      const nextIndex = page.articleIndex + 1;
      const nextPage: Page =
        nextIndex < installArticles.length
          ? { name: 'install', articleIndex: nextIndex }
          : { name: 'pairing' };
      return (
        article && (
          <InstallStep
            article={article}
            articleCount={installArticles.length}
            onNext={() => openPage(nextPage)}
            onSkip={() => openPage({ name: 'pairing' })}
          />
        )
      );
    }
    case 'pairing':
      return <PairingStep onNext={() => openPage({ name: 'find' })} />;
    case 'find':
      return (
        <FindStep
          outlets={outlets}
          onPick={(outlet) => openPage({ name: 'name', outlet })}
          onUseMatterCode={() => openPage({ name: 'matterCode' })}
        />
      );
    case 'matterCode':
      return (
        <StepFrame step="find" title="Matter setup">
          <MatterCodeEntry
            initialText={typedCode}
            onEnter={(code) => {
              if (code.discriminator === undefined) setTypedCode(code.text);
              openPage({ name: 'matterMatch', code });
            }}
          />
        </StepFrame>
      );
    case 'matterMatch':
      // This page is replaced, because returning to it would pick the same outlet again at once.
      return (
        <MatterMatchStep
          code={page.code}
          outlets={outlets}
          onPick={(outlet) => setPages([{ name: 'name', outlet }, ...earlierPages])}
        />
      );
    case 'name':
      return (
        <NameStep
          outlet={page.outlet}
          chosenModel={model ?? 'P'}
          draft={nameDraft}
          onDraftChange={setNameDraft}
          onAdded={() => setPages([{ name: 'done', outlet: page.outlet }])}
        />
      );
    case 'done':
      return <DoneStep deviceId={page.outlet.serial} />;
    default:
      return (
        <ModelStep
          chosenModel={model}
          onChoose={(chosenModel) => {
            setModel(chosenModel);
            openPage({ name: 'install', articleIndex: 0 });
          }}
        />
      );
  }
}
