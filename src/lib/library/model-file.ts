export interface ModelFile {
  readonly id: string;
  readonly displayName: string;
  readonly lastViewId: string | null;
}
