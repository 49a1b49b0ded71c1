import { execFileSync } from 'node:child_process';
import path from 'node:path';

const REQUEST = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost'.split(' ');

/** Writes a self-signed certificate for localhost, and returns the paths `{ cert, key }`. */
export function writeCertificate(folder) {
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  execFileSync('openssl', [...REQUEST, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  return { cert, key };
}
