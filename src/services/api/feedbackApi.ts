import type { FeedbackCategory } from '../../types';
import { MINUTE_MS } from '../../utils';
import type { PickedImage } from '../adapters';
import type { HttpClient } from './httpClient';

// A 5 MB screenshot exceeds the default timeout on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export interface FeedbackSubmission {
  category: FeedbackCategory;
  message: string;
  appVersion: string;
  screenshot: PickedImage | null;
}

export function createFeedbackApi({ requestBody }: HttpClient) {
  return {
    async sendFeedback(feedback: FeedbackSubmission): Promise<void> {
      const data = new FormData();
      data.append('category', feedback.category);
      data.append('message', feedback.message);
      data.append('appVersion', feedback.appVersion);
      if (feedback.screenshot) {
        data.append('screenshot', feedback.screenshot);
      }
      await requestBody('POST', '/feedback', {
        data,
        // Android rejects a multipart body that has axios's default content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: feedback.screenshot ? UPLOAD_TIMEOUT_MS : undefined,
      });
    },
  };
}
