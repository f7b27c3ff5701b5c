package analysis

import "strings"

// qualifierWords introduce an accessory or a purpose, as in "case for iPhone".
var qualifierWords = newWordSet(
	"for with without",  // English
	"für mit ohne",      // German
	"avec pour sans",    // French
	"con per senza",     // Italian
	"para sin",          // Spanish
	"com sem",           // Portuguese
	"met voor zonder",   // Dutch
	"bez dla do z ze",   // Polish
	"för med till utan", // Swedish
)

// otherStopWords are articles, conjunctions and the remaining prepositions.
var otherStopWords = newWordSet(
	"a an and at by from in of on or the to x",
	"aus das der die im oder und von zum zur",
	"à au aux de des du en et la le les ou sur",
	"al da del della di e il",
	"el las los o por y",
	"em",
	"een het op van",
	"i na od w",
	"av och på",
)

// unitWords follow a number to give a size.
var unitWords = newWordSet("mm cm m km ml cl l g kg mg oz lb ft qt in inch v w kw x st stk stück pcs pc szt")

func newWordSet(lists ...string) map[string]bool {
	words := map[string]bool{}
	for word := range strings.FieldsSeq(strings.Join(lists, " ")) {
		words[word] = true
	}
	return words
}

// foldedStopWords spares most words the comparison with accents.
var foldedStopWords = func() map[string]bool {
	folded := map[string]bool{}
	for _, words := range []map[string]bool{qualifierWords, otherStopWords} {
		for word := range words {
			folded[Parse(word).Word(0)] = true
		}
	}
	return folded
}()

// IsQualifier reports whether the word at index introduces an accessory or a purpose.
func (t Text) IsQualifier(index int) bool {
	return foldedStopWords[t.Word(index)] && qualifierWords[t.Format(index, index+1)]
}

// IsStopWord reports whether the word at index has no meaning of its own. Accents
// count here, so the French "thé" is no stop word.
func (t Text) IsStopWord(index int) bool {
	if !foldedStopWords[t.Word(index)] {
		return false
	}
	word := t.Format(index, index+1)
	return qualifierWords[word] || otherStopWords[word]
}
