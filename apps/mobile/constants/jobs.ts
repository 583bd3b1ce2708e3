import type { JobState, JobTool } from '#contract';
import type { Tone } from '@/theme';

export const toolNames: Record<JobTool, string> = {
  studio: 'Studio image',
  campaign: 'Campaign',
  campaignFilm: 'Campaign film',
  grid: 'Grid video',
  proVideo: 'Pro video',
  copy: 'Copy',
};

export const jobStateBadges: Record<JobState, { label: string; tone: Tone }> = {
  queued: { label: 'Queued', tone: 'info' },
  running: { label: 'Running', tone: 'info' },
  succeeded: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  refunded: { label: 'Refunded', tone: 'warning' },
};
