import { refusal, type AssistantFailure } from '@icc/api';

export const failed = (reason: AssistantFailure) => refusal('ASSISTANT_FAILED', { reason });
