import { useServerInfo } from '@/hooks/use-server-info';

/** Why this server cannot make films, if it cannot. */
export function useNoFilms(): string | undefined {
  const films = useServerInfo().data?.films;
  return films === false
    ? "This server can't make films until ffmpeg is installed on it."
    : undefined;
}
