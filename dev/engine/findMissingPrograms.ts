import which from 'which';

/** Returns the names of the engine's prerequisites that are not on PATH. */
export function findMissingPrograms(): string[] {
  const commandsByName = {
    ffmpeg: ['ffmpeg'],
    ffprobe: ['ffprobe'],
    cmake: ['cmake'],
    'a C++ compiler': ['c++', 'g++', 'clang++'],
  };
  return Object.entries(commandsByName)
    .filter(
      ([, commands]) =>
        !commands.some(command => which.sync(command, { nothrow: true })),
    )
    .map(([name]) => name);
}
