export function PropertiesPanel(): null {
  return null;
}
