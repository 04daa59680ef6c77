# Starts SeaweedFS on loopback until the calling script ends, and gives the tests its address.
store=$(mktemp -d)

export TEST_MEDIA_BUCKET_URL=http://127.0.0.1:8304/media
export TEST_MEDIA_ACCESS_KEY=test-access-key
export TEST_MEDIA_SECRET_KEY=test-secret-key

cat >"$store/s3.json" <<JSON
{ "identities": [{ "name": "test", "actions": ["Admin", "Read", "Write"],
  "credentials": [{ "accessKey": "$TEST_MEDIA_ACCESS_KEY", "secretKey": "$TEST_MEDIA_SECRET_KEY" }] }] }
JSON

weed server -dir="$store" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
  -master.port=8301 -master.telemetry=false -master.peers=none -master.volumeSizeLimitMB=128 \
  -volume.port=8302 -volume.max=20 -volume.preStopSeconds=0 \
  -filer -filer.port=8303 -filer.localSocket="$store/filer.sock" \
  -s3 -s3.port=8304 -s3.port.iceberg=0 -s3.config="$store/s3.json" -s3.localSocket="$store/s3.sock" \
  >"$store/log" 2>&1 &
store_pid=$!
disown
trap 'kill -9 "$store_pid"; rm -rf "$store"' EXIT
