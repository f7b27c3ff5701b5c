package analysis

import (
	"slices"
	"strings"
)

// headFirstLanguages put the noun before its modifiers: "casque sans fil", not "wireless headphones".
var headFirstLanguages = newWordSet("ca es fr it pl pt ro")

// attributeWords often end the name of a product without being its type.
var attributeWords = newWordSet(
	"black white grey gray silver gold red blue green yellow orange pink purple brown beige set pack",
	"schwarz weiss grau silber rot blau grun gelb rosa braun stuck",
	"zwart wit grijs zilver rood blauw groen geel roze bruin",
	"svart vit gra rod bla gron gul brun",
)

// FindNameEnd returns the end of the span that names the product. A description
// follows after punctuation or a preposition: "Desk Lamp with Clamp, Black".
func (t Text) FindNameEnd() int {
	for index := 1; index < t.Len(); index++ {
		if t.IsQualifier(index) || (index > 1 && t.startsDescription(index)) {
			return index
		}
	}
	return t.Len()
}

func (t Text) startsDescription(index int) bool {
	switch t.Word(index) {
	case "by", "in", "of", "on", "aus", "von", "van", "av":
		return true
	}
	separator := t.getSeparator(index)
	return len(separator) > 1 && strings.ContainsAny(separator, ",(|:–-") && !HasDigit(t.Word(index-1))
}

// FindHead returns the index of the word that most likely is the type of the
// product, such as "lamp" in "Acme Desk Lamp with Clamp". language is the title's ISO 639-1 code.
func (t Text) FindHead(language string, brands []Text) (index int, found bool) {
	start, end, step := t.FindNameEnd()-1, -1, -1
	if headFirstLanguages[language] {
		start, end, step = 0, t.Len(), 1
	}
	for index := start; index != end; index += step {
		if t.canBeHead(index, brands) {
			return index, true
		}
	}
	return 0, false
}

func (t Text) canBeHead(index int, brands []Text) bool {
	word := t.Word(index)
	if len(word) < 3 || HasDigit(word) || attributeWords[word] || t.IsStopWord(index) {
		return false
	}
	// The letters of "MDR-ZX110" are part of a model number.
	if HasDigit(t.Join(index, t.findCompoundEnd(index))) {
		return false
	}
	return !slices.ContainsFunc(brands, func(brand Text) bool {
		_, _, found := brand.FindTerm(word)
		return found
	})
}
