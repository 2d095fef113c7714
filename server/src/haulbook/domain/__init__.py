"""Pure rules that the app implements too. Both sides are tested from `tests/cases`."""
