export interface WidgetSnapshot {
  version: number;
}
