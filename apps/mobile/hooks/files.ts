import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { authorization, serverUrl } from '@/services/api';
import { deviceFiles } from '@/services/deviceFiles';
import { downloadFile, unsentFile } from '@/services/files';

/** The device's copy while the image waits to be sent, and the server's afterwards. `attempt` looks again. */
export function useImageSource(fileKey: string, preview: boolean, attempt: unknown): ImageSource | undefined {
  const [source, setSource] = useState<ImageSource>();
  useEffect(() => {
    let wanted = true;
    const remote = {
      uri: `${serverUrl}/api/files/${fileKey}${preview ? '?preview=true' : ''}`,
      headers: { Authorization: authorization() ?? '' },
    };
    void deviceFiles.uri(unsentFile(fileKey)).then((uri) => wanted && setSource(uri ? { uri } : remote));
    return () => void (wanted = false);
  }, [fileKey, preview, attempt]);
  return source;
}

export function useFileBytes(fileKey: string): UseQueryResult<Uint8Array> {
  return useQuery({
    queryKey: ['file', fileKey],
    queryFn: () => downloadFile(fileKey),
    staleTime: 'static',
    gcTime: 0,
  });
}
