export function matchSystemControls(choice: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
}
