import { type ChildProcess, spawn } from 'node:child_process';
import type { Readable, Writable } from 'node:stream';

const FIRST_INPUT_DESCRIPTOR = 3;
const MAX_LOG_LENGTH = 4000;

export interface ProcessOptions {
  /** Written to standard input. */
  input?: string;
  /** The number of extra input pipes, from descriptor 3 upwards. */
  inputPipeCount?: number;
  /** Another process's input pipe. The data then bypasses Node. */
  outputPipe?: Writable;
}

export interface RunningProcess {
  inputPipes: Writable[];
  /** The caller must consume it, unless it passed `outputPipe`. */
  output: Readable;
  errorOutput: Readable;
  /** Resolves with the end of standard error after exit. Never rejects. */
  log: Promise<string>;
}

export type HostCommand =
  | 'inspect-timing'
  | 'partition-ranges'
  | 'measure-loudness'
  | 'splice-audio'
  | 'retime-video';

/** The child processes of one operation. If one fails, all are killed. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private readonly logs: Promise<string>[] = [];
  private failure: string | undefined;

  constructor(private readonly hostExecutablePath: string) {}

  startProcess(
    command: string,
    commandArguments: string[],
    { input, inputPipeCount = 0, outputPipe }: ProcessOptions = {},
  ): RunningProcess {
    if (this.failure) {
      throw new Error(this.failure);
    }
    const child = spawn(command, commandArguments, {
      stdio: [
        input === undefined ? 'ignore' : 'pipe',
        outputPipe ?? 'pipe',
        'pipe',
        ...Array<'pipe'>(inputPipeCount).fill('pipe'),
      ],
    });
    // The reader sees the end of its input only once every copy is closed.
    outputPipe?.destroy();
    // A broken pipe means that the child exited, which its status reports.
    child.stdin?.on('error', () => {}).end(input);

    const log = this.watchProcess(child);
    this.children.push(child);
    this.logs.push(log);
    return {
      inputPipes: child.stdio.slice(FIRST_INPUT_DESCRIPTOR) as Writable[],
      output: child.stdout as Readable,
      errorOutput: child.stderr as Readable,
      log,
    };
  }

  /** host/main.cpp defines the order of each command's `parameters`. */
  startHost(
    command: HostCommand,
    parameters: number[],
    options: Omit<ProcessOptions, 'input'> = {},
  ): RunningProcess {
    return this.startProcess(this.hostExecutablePath, [command], {
      ...options,
      input: parameters.join(' '),
    });
  }

  async queryHost<Result>(
    command: HostCommand,
    parameters: number[],
  ): Promise<Result> {
    const { output } = this.startHost(command, parameters);
    const chunks = await output.toArray();
    await this.waitForExit();
    return JSON.parse(chunks.join(''));
  }

  /** Kills every process, and refuses to start more. */
  killProcesses(reason: string): void {
    this.failure ??= reason;
    this.children.forEach(child => child.kill('SIGKILL'));
  }

  /** Waits for every process, then rejects with their logs if one failed. */
  async waitForExit(): Promise<void> {
    const logs = await Promise.all(this.logs);
    if (this.failure) {
      throw new Error([this.failure, ...logs].join('\n').trim());
    }
  }

  private watchProcess(child: ChildProcess): Promise<string> {
    let log = '';
    child.stderr?.setEncoding('utf8').on('data', text => {
      log = (log + text).slice(-MAX_LOG_LENGTH);
    });
    child.on('error', error => this.killProcesses(error.message));
    return new Promise(resolve => {
      child.on('close', (status, signal) => {
        if (status !== 0) {
          this.killProcesses(
            `${child.spawnfile} exited with ${signal ?? `status ${status}`}`,
          );
        }
        resolve(log);
      });
    });
  }
}
