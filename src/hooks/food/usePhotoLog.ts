import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { hasStatus } from '@/core/api/ApiError';
import { useMember } from '@/core/auth/MemberProvider';
import type { PhotoSource } from '@/core/services/camera';
import { useServices } from '@/core/services/ServicesProvider';
import { getTimeZone } from '@/core/services/timeZone';
import { useSnackbar } from '@/core/SnackbarProvider';
import {
  createPhotoConfirmation,
  listProposedItems,
  type PhotoDraft,
} from '@/domain/food/photoDraft';
import type { MealTarget } from '@/domain/food/types';

import { ACCOUNT_QUERY_KEY } from '../useAccount';
import { useCameraPermission } from './useCameraPermission';
import { useLogFood } from './useLogFood';
import { useQueuePhotoConfirmation } from './usePhotoConfirmations';
import { usePhotoDraft } from './usePhotoDraft';

const SCAN_TIMEOUT_MS = 30_000;

export interface PhotoLog {
  /** Undefined while it loads, and null without a photo. */
  draft: PhotoDraft | null | undefined;
  isPicking: boolean;
  isCameraDenied: boolean;
  isScanning: boolean;
  scanError: Error | null;
  pickPhoto: (source: PhotoSource) => void;
  scanPhoto: (draft: PhotoDraft) => void;
  updateDraft: (draft: PhotoDraft) => void;
  discardDraft: () => void;
  /** Logs the items and resolves to whether they were saved. */
  logItems: (draft: PhotoDraft) => Promise<boolean>;
}

/** Takes a photo to a confirmed meal. The draft survives leaving the screen and restarting. */
export function usePhotoLog(target: MealTarget): PhotoLog {
  const navigation = useNavigation();
  const { api } = useMember();
  const { camera, cryptography } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const permission = useCameraPermission();
  const logFood = useLogFood();
  const queueConfirmation = useQueuePhotoConfirmation();
  const [draft, setDraft] = usePhotoDraft();

  const scan = useMutation({
    mutationFn: async ({ id, photoUri }: PhotoDraft) => {
      const body = new FormData();
      body.append('id', id);
      body.append('timeZone', getTimeZone());
      body.append('photo', await camera.createFormFile(photoUri));
      const headers = { 'Content-Type': 'multipart/form-data' };
      return api.request('post', '/food/photo', { body, headers, timeoutMs: SCAN_TIMEOUT_MS });
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });

  function scanPhoto(photoDraft: PhotoDraft): void {
    // These callbacks do not run after `reset`, so a discarded draft stays discarded.
    scan.mutate(photoDraft, {
      onSuccess: (result) =>
        void setDraft({ ...photoDraft, scan: result, items: listProposedItems(result) }),
      onError(error) {
        if (hasStatus(error, 402)) navigation.navigate('Paywall', { reason: 'photo' });
      },
    });
  }

  const pick = useMutation({
    mutationFn: async (source: PhotoSource) => {
      if (source === 'camera' && !(await permission.request())) return;
      const photoUri = await camera.pickPhoto(source);
      if (!photoUri) return;
      const newDraft = { id: cryptography.createUuid(), photoUri, target, items: [] };
      // The Undo of a discarded photo would replace this one.
      showSnackbar(null);
      void setDraft(newDraft);
      scanPhoto(newDraft);
    },
    onError: () => showSnackbar({ text: 'That photo couldn’t be opened. Try another one.' }),
  });

  async function logItems({ id, items, target: draftTarget }: PhotoDraft): Promise<boolean> {
    if (!(await logFood(items, draftTarget, 'photo'))) return false;
    void setDraft(null);
    // The confirmation only teaches the recognizer, so a full storage must not fail the log.
    await queueConfirmation(id, createPhotoConfirmation(items)).catch(noop);
    return true;
  }

  function discardDraft(): void {
    scan.reset();
    void setDraft(null);
    showSnackbar({
      text: 'Photo discarded',
      action: { label: 'Undo', onPress: () => void setDraft(draft ?? null) },
    });
  }

  return {
    draft,
    isPicking: pick.isPending,
    isCameraDenied: permission.isGranted === false,
    isScanning: scan.isPending,
    scanError: scan.error,
    pickPhoto: pick.mutate,
    scanPhoto,
    updateDraft: (newDraft) => void setDraft(newDraft),
    discardDraft,
    logItems,
  };
}
