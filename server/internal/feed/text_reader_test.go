package feed

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pricehop/internal/config"
)

const (
	csvHeader = "id,title,link,price\n"
	kettleRow = "1,Kettle,https://shop.example/1,19.99\n"
)

func encodeUTF16(t *testing.T, text string) string {
	t.Helper()
	encoded, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestTextFeedIsReadHoweverItWasSaved(t *testing.T) {
	const plain = csvHeader + kettleRow
	for name, content := range map[string]string{
		"comma":                  plain,
		"semicolon":              strings.ReplaceAll(plain, ",", ";"),
		"tab":                    strings.ReplaceAll(plain, ",", "\t"),
		"pipe":                   strings.ReplaceAll(plain, ",", "|"),
		"CRLF":                   strings.ReplaceAll(plain, "\n", "\r\n"),
		"CR":                     strings.ReplaceAll(plain, "\n", "\r"),
		"no final line break":    strings.TrimSpace(plain),
		"byte order mark":        "\ufeff\"id\",title,link,price\n" + kettleRow,
		"UTF-16":                 encodeUTF16(t, plain),
		"header case and order":  " Price ,LINK,g:title,ID\n19.99,https://shop.example/1,Kettle,1\n",
		"title above the header": "Export, January\n\n" + plain,
		"blank rows":             csvHeader + "\n,,,\n" + kettleRow + " \n\x1a",
		"control characters":     csvHeader + "1,Ket\x00tle\x0b,https://shop.example/1,19.99\n",
		"spaces around quotes":   csvHeader + "1, \"Kettle\" , https://shop.example/1, \"19,99\"\r\n",
		"trailing delimiter":     strings.ReplaceAll(strings.TrimSpace(plain)+",\n", ",", ";"),
		"no trailing empty cell": "id,title,link,price,brand\n" + kettleRow,
	} {
		t.Run(name, func(t *testing.T) {
			actual := readValidFeed(t, content)
			assert.Equal(t, map[string]int64{"Kettle": 1999}, actual.mapPricesByTitle())
			assert.Empty(t, actual.Skipped)
		})
	}
}

func TestQuotesInATitleLoseNoRow(t *testing.T) {
	for cell, expected := range map[string]string{
		`TV 55" OLED`:      `TV 55" OLED`,
		`"Best" kettle`:    `"Best" kettle`,
		`"Best kettle`:     `"Best kettle`,
		`"TV 55" OLED"`:    `TV 55" OLED`,
		`"TV 55"", black"`: `TV 55", black`,
		"\"Two\nlines\"":   "Two lines",
	} {
		actual := readValidFeed(t, csvHeader+"2,"+cell+",https://shop.example/2,5\n"+kettleRow)
		assert.Equal(t, map[string]int64{expected: 500, "Kettle": 1999}, actual.mapPricesByTitle(), cell)
	}
}

func TestStrayQuotesOnTwoRowsDoNotJoinThem(t *testing.T) {
	actual := readValidFeed(t, csvHeader+"2,\"Best,https://shop.example/2,5\n3,TV 55\",https://shop.example/3,700\n")

	assert.Equal(t, map[string]int64{`"Best`: 500, `TV 55"`: 70000}, actual.mapPricesByTitle())
}

func TestUnquotedDecimalCommaSkipsTheRow(t *testing.T) {
	actual := readValidFeed(t, "id,title,link,price,brand\n1,Kettle,https://shop.example/1,19,99,\n")

	assert.Equal(t, Tallies{ReasonFieldCount: {Count: 1, SampleLines: []int{2}}}, actual.Skipped)
}

func TestSampleLinesCountPhysicalLines(t *testing.T) {
	content := "Export\n" + csvHeader + "2,\"Two\nlines\",https://shop.example/2,5\n\n" +
		strings.Repeat("3,Free,https://shop.example/3,0\n", 7)

	actual := readValidFeed(t, content)

	assert.Equal(t, Tallies{ReasonNonPositivePrice: {Count: 7, SampleLines: []int{6, 7, 8, 9, 10}}}, actual.Skipped)
}

func TestFeedLargerThanTheWindowLosesNoRow(t *testing.T) {
	row := "1,\"Kettle,\n" + strings.Repeat("é", 500) + "\",https://shop.example/1,19.99\n"

	assert.Len(t, readValidFeed(t, csvHeader+strings.Repeat(row, 6000)).offers, 6000)
}

func TestConfiguredEncodingIsDecoded(t *testing.T) {
	actual, err := readFeed(csvHeader+"1,Caf\xe9,https://shop.example/1,5 \x80\n", config.Feed{Encoding: "windows-1252"})

	require.NoError(t, err)
	assert.Equal(t, map[string]int64{"Café": 500}, actual.mapPricesByTitle())
}

func TestInvalidUTF8NamesTheLineAndTheSetting(t *testing.T) {
	_, err := readFeed(csvHeader+kettleRow+"2,Caf\xe9,https://shop.example/2,5\n", config.Feed{})

	assert.EqualError(t, err, "line 3: invalid UTF-8: set feed.encoding to the feed's encoding, such as windows-1252")
}

func TestTextFeedThatEndsInsideARowIsTruncated(t *testing.T) {
	for _, lastRow := range []string{"2,Toas", "2,Toaster,https://shop.example/2,\"1", "2,\"First line\nsecond line\n"} {
		_, err := readFeed(csvHeader+kettleRow+lastRow, config.Feed{})
		assert.ErrorIs(t, err, ErrTruncated, lastRow)
	}
}

func TestFeedWithoutTextIsEmpty(t *testing.T) {
	for _, content := range []string{"", "\ufeff", " \r\n\n"} {
		_, err := readFeed(content, config.Feed{})
		assert.ErrorIs(t, err, ErrEmpty)
	}
}

func TestRowOverTheLimitFailsTheFeed(t *testing.T) {
	_, err := readFeed(csvHeader+"1,"+strings.Repeat("x", 5<<20)+"\n", config.Feed{})

	assert.EqualError(t, err, "line 2: a row or item exceeds the limit of 1048576 bytes")
}
