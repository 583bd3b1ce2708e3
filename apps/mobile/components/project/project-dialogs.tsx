import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { projectNameSchema, type ProjectDetail } from '#contract';
import { Dialog } from '@/components/ui/dialog';
import { useDeleteProject, useRenameProject } from '@/hooks/use-projects';
import { showToast } from '@/store/toast';

import { NameField } from './name-field';

interface ProjectDialogProps {
  project: ProjectDetail;
  onClose: () => void;
}

export function RenameDialog({ project, onClose }: ProjectDialogProps) {
  const [name, setName] = useState(project.name);
  const rename = useRenameProject(project.id);
  const save = () => {
    const valid = projectNameSchema.safeParse(name);
    if (valid.success) rename.mutate(valid.data, { onSuccess: onClose });
  };
  return (
    <Dialog
      visible
      title="Rename project"
      confirm={{ label: 'Save', busy: rename.isPending, onPress: save }}
      error={rename.error}
      onClose={onClose}
    >
      <NameField name={name} tried onChange={setName} onSubmit={save} />
    </Dialog>
  );
}

export function DeleteProjectDialog({ project, onClose }: ProjectDialogProps) {
  const remove = useDeleteProject(project, () => {
    onClose();
    router.dismissTo('/');
    showToast('Project deleted');
  });
  return (
    <Dialog
      visible
      tone="error"
      icon={Trash}
      title="Delete this project?"
      message={`“${project.name}” and all of its pictures, films and text will be erased. Catalogues that show them stop working.`}
      confirm={{ label: 'Delete', busy: remove.isPending, onPress: remove.mutate }}
      error={remove.error}
      onClose={onClose}
    />
  );
}
