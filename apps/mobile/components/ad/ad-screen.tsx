import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { clamp, neutralBrand, type AdCard, type ProjectDetail } from '#contract';
import {
  likeliestPicture,
  ProjectPictures,
  useProjectPictures,
} from '@/components/assets/project-pictures';
import { SaveDeniedNotice } from '@/components/assets/save-denied-notice';
import { CostFooter } from '@/components/layout/cost-footer';
import { ProjectGate, type ToolProps } from '@/components/layout/project-gate';
import { Screen } from '@/components/layout/screen';
import { Notice } from '@/components/ui/notice';
import { Tabs } from '@/components/ui/tabs';
import { useBrand } from '@/hooks/use-brand';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { useRoom } from '@/hooks/use-room';
import { useAdOutbox } from '@/store/ad-outbox';
import { showToast } from '@/store/toast';
import { space } from '@/theme';
import { shareFile } from '@/utils/device/files';
import { counted } from '@/utils/words';

import { AdCanvas } from './ad-canvas';
import { checkDesign, startingDesign, type AdDesign } from './ad-design';
import { AdStyle } from './ad-style';
import { AdWords } from './ad-words';
import { exportAd } from './export-ad';
import { useSetting } from './use-setting';

const header = { title: 'Ad', script: 'creative' };

const tabs = [
  { value: 'words', label: 'Words' },
  { value: 'style', label: 'Style' },
  { value: 'picture', label: 'Picture' },
] as const;

const SHARE_OF_SCREEN = 0.42;
/** The header, the tabs, one field and the footer, which come first when the keyboard is open. */
const BESIDE_CANVAS = 320;

export function AdScreen() {
  return <ProjectGate {...header}>{(tool) => <AdTool {...tool} />}</ProjectGate>;
}

/** Opened on an ad card, it goes back to that card's design and picture. */
function AdTool({ project, assetId }: ToolProps) {
  const { assets } = useProjectPictures(project, { including: assetId });
  const earlier = assets.find(({ id }) => id === assetId)?.adCard ?? undefined;
  const pictureId = earlier ? earlier.assetId : assetId;
  return <AdEditor key={earlier?.id} project={project} pictureId={pictureId} earlier={earlier} />;
}

interface AdEditorProps {
  project: ProjectDetail;
  pictureId?: string | null;
  earlier?: AdCard;
}

function AdEditor({ project, pictureId, earlier }: AdEditorProps) {
  const brand = useBrand().data ?? neutralBrand;
  const pictures = useProjectPictures(project, { cards: false, including: pictureId });
  const online = useOnline();
  const room = useCanvasRoom();
  const canvas = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('words');
  const [chosenId, setChosenId] = useState(pictureId ?? likeliestPicture(project).id);
  const [loadedId, setLoadedId] = useState<string>();
  const [changed, setChanged] = useState<AdDesign>();
  const [exported, setExported] = useState<AdDesign>();
  const guard = useLeaveGuard(changed !== exported);

  const picture = pictures.assets.find(({ id }) => id === chosenId) ?? project.sourceAsset;
  const setting = useSetting(project, picture);
  const design = changed ?? earlier ?? startingDesign(project.name, brand, setting);
  const { draft, errors, problem } = checkDesign(design, picture.id);
  const loaded = loadedId === picture.id;

  const exporting = useMutation({
    mutationFn: exportAd,
    onSuccess: ({ outcome }) => {
      setExported(changed);
      if (outcome === 'saved') showToast('Saved');
    },
  });
  const unsaved = exporting.data?.outcome === 'denied' && exporting.data;
  const unavailable =
    !loaded &&
    !online &&
    "This picture isn't on this device. Choose one that you have opened before.";

  return (
    <Screen
      {...header}
      tab={tab}
      scrollRef={scroller}
      pinned={
        <View style={styles.pinned}>
          <AdCanvas
            ref={canvas}
            picture={picture}
            design={design}
            room={room}
            onMove={(layout) => setChanged({ ...design, layout })}
            onLoad={() => setLoadedId(picture.id)}
          />
          <Tabs label="What to change" options={tabs} value={tab} onChange={setTab} />
        </View>
      }
      footer={
        <CostFooter
          cost={0}
          label="Export"
          icon={Download}
          worksOffline
          note={unavailable || problem}
          disabled={!draft || !loaded}
          busy={exporting.isPending}
          error={exporting.error}
          onPress={() =>
            draft && canvas.current && exporting.mutate({ canvas: canvas.current, picture, draft })
          }
        />
      }
    >
      {unsaved && <SaveDeniedNotice onPress={() => shareFile(unsaved.file, unsaved.name)} />}
      {!online && <WaitingCards projectId={project.id} />}
      {earlier?.assetId === null && (
        <Notice message="This card's picture was deleted, so another is shown." />
      )}
      {tab === 'words' && (
        <AdWords design={design} errors={errors} scroller={scroller} onChange={setChanged} />
      )}
      {tab === 'style' && (
        <AdStyle design={design} brand={brand} setting={setting} onChange={setChanged} />
      )}
      {tab === 'picture' && (
        <ProjectPictures
          {...pictures}
          max={1}
          selectedIds={[picture.id]}
          onChange={([id]) => setChosenId(id)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

function useCanvasRoom() {
  const { width, height } = useRoom();
  // Never nothing: the canvas must stay laid out to be exported.
  return {
    width: width - 2 * space.gutter,
    height: clamp(height - BESIDE_CANVAS, 1, height * SHARE_OF_SCREEN),
  };
}

function WaitingCards({ projectId }: { projectId: string }) {
  const count = useAdOutbox(
    ({ cards }) => cards.filter((card) => card.projectId === projectId).length,
  );
  if (count === 0) return null;
  return (
    <Notice
      message={`${counted(count, 'ad card')} will join this project when you're back online.`}
    />
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.xs },
});
