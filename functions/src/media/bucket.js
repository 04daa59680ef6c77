import { AwsClient } from 'aws4fetch';
import { SECOND } from '../../../domain/time/durations.js';

const URL_SECONDS = 600;

/** A bucket of the company's own S3-protocol store, given by its full address. */
export const createBucket = ({ url, region, accessKeyId, secretAccessKey }) => {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 1 });
  const addressOf = (key) => `${url.replace(/\/$/, '')}/${key}`;

  const sign = async (method, key, headers) => {
    const request = await client.sign(`${addressOf(key)}?X-Amz-Expires=${URL_SECONDS}`, {
      method,
      headers,
      // Without `allHeaders` only the host is signed, and the URL would take any size or type.
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  };

  const isFound = async (method, key) => {
    const signal = AbortSignal.timeout(30 * SECOND);
    const { ok, status } = await client.fetch(addressOf(key), { method, signal });
    if (!ok && status !== 404) throw new Error(`The media store answered ${status} to ${method}.`);
    return ok;
  };

  return {
    has: (key) => isFound('HEAD', key),
    remove: (key) => isFound('DELETE', key),
    signDownload: (key) => sign('GET', key),
    signUpload: async (key, { mime, size_bytes }) => {
      const headers = { 'Content-Type': mime, 'If-None-Match': '*' };
      return { headers, url: await sign('PUT', key, { ...headers, 'Content-Length': size_bytes }) };
    },
  };
};
