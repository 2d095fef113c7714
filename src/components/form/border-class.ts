export function getBorderClassName({
  isInvalid,
  isActive,
}: {
  isInvalid: boolean;
  isActive: boolean;
}): string {
  if (isInvalid) return 'border-danger';
  return isActive ? 'border-accent' : 'border-border';
}
