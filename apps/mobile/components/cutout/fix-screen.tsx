import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CUTOUT_EDITS, type Asset, type CutoutEdit } from '#contract';
import { CostFooter } from '@/components/layout/cost-footer';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/states';
import { useEditsPreview, useSavedEdits, useSaveEdits } from '@/hooks/use-cutout-edits';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { showToast } from '@/store/toast';
import { space } from '@/theme';
import { goBack } from '@/utils/navigation';

import { FixCanvas, type FixTool } from './fix-canvas';
import { FixTools } from './fix-tools';
import { WithCutout } from './with-cutout';

const header = { title: 'Fix', script: 'cut-out' };

export function FixScreen() {
  return <WithCutout {...header}>{(project) => <Fixing photo={project.sourceAsset} />}</WithCutout>;
}

function Fixing({ photo }: { photo: Asset }) {
  const saved = useSavedEdits(photo.id);
  if (saved.data) return <Editor photo={photo} saved={saved.data} />;
  return (
    <Screen {...header}>
      <QueryState query={saved}>{() => null}</QueryState>
    </Screen>
  );
}

function Editor({ photo, saved }: { photo: Asset; saved: CutoutEdit[] }) {
  // Undo only moves `applied`, so that redo still has the rest.
  const [{ history, applied }, setHistory] = useState({ history: saved, applied: saved.length });
  const [tool, setTool] = useState<FixTool>({ type: 'tap', keep: false, brushSize: 20 });
  const edits = history.slice(0, applied);
  const preview = useEditsPreview(photo.id, edits);
  const save = useSaveEdits(photo.id);
  const dirty = applied !== saved.length || edits.at(-1) !== saved.at(-1);
  const { dialog, allowLeaving } = useLeaveGuard(dirty);

  const add = (edit: CutoutEdit) => {
    if (applied >= MAX_CUTOUT_EDITS) {
      return showToast(`A cut-out can have at most ${MAX_CUTOUT_EDITS} changes.`);
    }
    setHistory({ history: [...edits, edit], applied: applied + 1 });
  };
  const finish = () =>
    save.mutate(edits, {
      onSuccess: () => {
        allowLeaving();
        goBack();
        showToast('Cut-out saved');
      },
    });

  const footer = (
    <CostFooter
      cost={0}
      label="Save cut-out"
      busy={save.isPending}
      error={save.error ?? preview.error}
      onPress={finish}
    />
  );
  return (
    <Screen {...header} scroll={false} footer={footer}>
      <View style={styles.body}>
        <FixCanvas
          photo={photo}
          keptUri={preview.data?.image}
          undrawn={preview.data ? edits.slice(preview.data.editsShown) : []}
          busy={preview.isFetching}
          tool={tool}
          onEdit={add}
        >
          <IconButton
            icon={Undo2}
            label="Undo"
            disabled={applied === 0}
            onPress={() => setHistory({ history, applied: applied - 1 })}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            disabled={applied === history.length}
            onPress={() => setHistory({ history, applied: applied + 1 })}
          />
        </FixCanvas>
        <FixTools tool={tool} onChange={setTool} />
      </View>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
