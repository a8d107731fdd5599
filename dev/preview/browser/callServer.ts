import { AppError } from '../../../src/domain/errors';

/** Resolves with the response's result, or rejects with its error code. */
export async function callServer<Result>(
  url: string,
  init?: RequestInit,
): Promise<Result> {
  const response = await fetch(url, init);
  const { result, error } = await response.json();
  if (error) {
    throw new AppError(error.code, error.message);
  }
  return result;
}

/** Returns a function that runs the server's method `name` under `baseUrl`. */
export function bindMethod(
  baseUrl: string,
  name: string,
): <Result>(...args: unknown[]) => Promise<Result> {
  return (...args) =>
    callServer(`${baseUrl}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
    });
}
