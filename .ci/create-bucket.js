import { AwsClient } from 'aws4fetch';

const {
  TEST_MEDIA_BUCKET_URL: url,
  TEST_MEDIA_ACCESS_KEY: accessKeyId,
  TEST_MEDIA_SECRET_KEY: secretAccessKey,
} = process.env;

const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', region: 'us-east-1' });
const { ok, status } = await client.fetch(url, { method: 'PUT' });
if (!ok) throw new Error(`The media store answered ${status}.`);
