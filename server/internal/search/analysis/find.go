package analysis

import "strings"

// FindTerm returns the first span whose joined words equal term.
func (t Text) FindTerm(term string) (start, end int, found bool) {
	if !strings.Contains(t.folded, term) {
		return 0, 0, false
	}
	for start := range t.words {
		if end, found := t.matchPrefix(start, term); found && len(t.Join(start, end)) == len(term) {
			return start, end, true
		}
	}
	return 0, 0, false
}

// FindCompletion returns the first span that starts with prefix and is no stop word.
func (t Text) FindCompletion(prefix string) (start, end int, found bool) {
	for start := range t.words {
		if end, found := t.matchPrefix(start, prefix); found && !t.IsStopWord(start) {
			// A prefix completes one word or one model number, not the start of the next word.
			if end = t.findCompoundEnd(end - 1); end == t.findCompoundEnd(start) || HasDigit(prefix) {
				return start, end, true
			}
		}
	}
	return 0, 0, false
}

// matchPrefix returns the end of the shortest span from start whose joined words begin with prefix.
func (t Text) matchPrefix(start int, prefix string) (end int, found bool) {
	if !strings.HasPrefix(t.folded[t.words[start].foldedStart:], prefix) {
		return 0, false
	}
	end = start + 1
	for len(t.Join(start, end)) < len(prefix) {
		end++
	}
	return end, true
}
