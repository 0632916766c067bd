import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { CancelledError } from '@/lib/batching';
import { removeOldExports } from '@/lib/export/export-files';
import type { ExportJob, PngJob } from '@/lib/export/export-job';
import { type ExportStatus, runExport } from '@/lib/export/run-export';
import { useServices } from '@/store/services-store';

import { useRatingPrompt } from './use-rating-prompt';

export interface ExportAttempt {
  readonly job: ExportJob;
  readonly status: ExportStatus;
}

/** Asks the caller to mount the scene of `job`, and to call `onReady` once it is drawn. */
export interface CaptureRequest {
  readonly job: PngJob;
  readonly onReady: (view: View) => void;
}

interface Exporter {
  /** `null` before the first export and after `reset`. */
  readonly attempt: ExportAttempt | null;
  readonly captureRequest: CaptureRequest | null;
  /** `keptPath` is the file of an attempt that could not be shared. */
  readonly start: (job: ExportJob, keptPath?: string) => Promise<void>;
  readonly cancel: () => void;
  /** Cancels a running export and forgets the attempt. */
  readonly reset: () => void;
}

export function useExport(onSuccess: () => void): Exporter {
  const services = useServices();
  const { cacheStore, imageCapturer, keepAwake } = services;
  const promptForRating = useRatingPrompt();
  const [attempt, setAttempt] = useState<ExportAttempt | null>(null);
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isRendering = attempt?.status.phase === 'rendering';

  useEffect(() => {
    void removeOldExports(cacheStore);
    return () => controllerRef.current?.abort();
  }, [cacheStore]);

  // A locked screen suspends the app, and with it a long export.
  useEffect(() => (isRendering ? keepAwake.activate() : undefined), [keepAwake, isRendering]);

  async function capturePng(job: PngJob, signal: AbortSignal): Promise<Uint8Array> {
    const view = await new Promise<View>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new CancelledError()));
      if (signal.aborted) reject(new CancelledError());
      else setCaptureRequest({ job, onReady: resolve });
    });
    return imageCapturer.capturePng(view, job.size);
  }

  async function start(job: ExportJob, keptPath?: string): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onStatus = (status: ExportStatus): void => {
      if (signal.aborted) return;
      setAttempt({ job, status });
      setCaptureRequest(null);
    };

    const context = {
      ...services,
      signal,
      onStatus,
      capturePng: (pngJob: PngJob) => capturePng(pngJob, signal),
    };
    const status = await runExport(job, context, keptPath);
    onStatus(status);
    if (signal.aborted || status.phase !== 'succeeded') return;
    onSuccess();
    await promptForRating();
  }

  // A native call cannot be interrupted, so the state changes at once and the call's result is discarded.
  function abortWith(nextAttempt: ExportAttempt | null): void {
    controllerRef.current?.abort();
    setCaptureRequest(null);
    setAttempt(nextAttempt);
  }

  return {
    attempt,
    captureRequest,
    start,
    cancel: () => abortWith(attempt && { job: attempt.job, status: { phase: 'cancelled' } }),
    reset: () => abortWith(null),
  };
}
