import { refusalOf, UnreachableError, type AssistantStage } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { useSessionStorage } from '@mantine/hooks';
import { useState } from 'react';
import { useLanguage } from '../../../i18n';
import { useClient, useTeacher } from '../../../platform';
import { toSpeech } from './speech';

type Stream<Event> = (options: { signal: AbortSignal }) => Promise<AsyncIterable<Event>>;

interface Work {
  stage: AssistantStage;
  cancel: () => void;
}

/** What a teacher is asking for. Their words and their voice note outlast any failure. */
export function useRequest(name: string) {
  const { api } = useClient();
  const [words, setWords] = useSessionStorage({
    key: `icc:console:request:${useTeacher().id}:${name}`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  const [language, setLanguage] = useState(useLanguage());
  const [work, setWork] = useState<Work | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [unheard, setUnheard] = useState<Blob | null>(null);
  const [isTranscript, setTranscript] = useState(false);

  /** Resolves to the last event, or to nothing if the work failed or was cancelled. */
  async function follow<Event extends Pick<Work, 'stage'>>(
    stage: AssistantStage,
    open: Stream<Event>,
  ) {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    setError(null);
    setWork({ stage, cancel });
    try {
      for await (const event of await open({ signal: controller.signal })) {
        if (event.stage === 'done') return event;
        setWork({ stage: event.stage, cancel });
      }
      throw new UnreachableError();
    } catch (cause) {
      if (!controller.signal.aborted)
        setError(cause instanceof TypeError ? new UnreachableError() : cause);
      return undefined;
    } finally {
      setWork(null);
    }
  }

  async function hear(take: Blob) {
    setUnheard(take);
    const heard = await follow('listening', async (options) =>
      api.assistant.transcribe({ speech: await toSpeech(take), language }, options),
    );
    if (!heard) return;
    setUnheard(null);
    setTranscript(true);
    setWords((typed) => `${typed} ${heard.transcript}`.trim().slice(0, LIMITS.assistantWords));
  }

  async function send<Event extends Pick<Work, 'stage'>>(open: Stream<Event>) {
    setUnheard(null);
    setTranscript(false);
    const result = await follow('reading', open);
    if (result) setWords('');
    return result;
  }

  const mayBeHeard = unheard && refusalOf(error)?.data.reason !== 'nothingHeard';
  const hearAgain = mayBeHeard ? () => void hear(unheard) : undefined;
  return {
    words,
    setWords,
    language,
    setLanguage,
    isTranscript,
    work,
    error,
    hear,
    hearAgain,
    send,
  };
}

export type Request = ReturnType<typeof useRequest>;
