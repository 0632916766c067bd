export function ExportPanel(): null {
  return null;
}
