declare module 'xcode' {
  /** Each object has a sibling key that holds its comment. Values keep their quotes. */
  export type Section<Entry> = Record<string, Entry | string>;

  type Project = {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxXCBuildConfigurationSection(): Section<{
      name: string;
      buildSettings: Record<string, string | undefined>;
    }>;
  };

  export function project(file: string): Project;
}
