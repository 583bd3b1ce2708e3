import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProjectDetail } from '#contract';
import { QueryState } from '@/components/ui/states';
import { useProject } from '@/hooks/use-projects';

import type { HeaderProps } from './header';
import { Screen } from './screen';

export interface ToolProps {
  project: ProjectDetail;
  /** The picture that the tool was opened on, if any. */
  assetId?: string;
}

interface ProjectGateProps extends HeaderProps {
  children: (tool: ToolProps) => ReactNode;
}

/** Stands in for a tool's screen until the route's project has loaded. */
export function ProjectGate({ children, ...header }: ProjectGateProps) {
  const { projectId, assetId } = useLocalSearchParams<{ projectId: string; assetId?: string }>();
  const project = useProject(projectId);
  if (project.data) return children({ project: project.data, assetId });
  return (
    <Screen {...header}>
      <QueryState query={project}>{() => null}</QueryState>
    </Screen>
  );
}
